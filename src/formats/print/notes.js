import {partOfKind} from '../docx/relationships';
import {readNotes} from '../docx/side_parts';
import {noteMark} from '../layout/chip_names';
import {html} from '../layout/html';
import {formatNumber} from '../layout/number_formats';
import {child, childValue} from '../xml/query';
import {sideRenderer} from './side_renderer';

async function readKind(file, kind) {
  const part = file.relationships && partOfKind(file.relationships, `${kind}s`);
  const setting = name =>
    [child(file.body, 'w:sectPr'), file.settings]
      .map(parent => childValue(child(parent, `w:${kind}Pr`), name))
      .find(Boolean);
  return {
    notes: part ? await readNotes(file, kind) : new Map(),
    renderer: part && (await sideRenderer(file, part)),
    format: setting('w:numFmt'),
    start: Number(setting('w:numStart')) || 1,
    marks: new Map(),
  };
}

/** A file's footnotes and endnotes. Only those that the text cites are printed. */
export class Notes {
  static async read(file) {
    return new Notes({
      footnote: await readKind(file, 'footnote'),
      endnote: await readKind(file, 'endnote'),
    });
  }

  constructor(kinds) {
    this.kinds = kinds;
  }

  /** Takes a reference's attributes, and gives the mark that stands for its note. */
  cite({kind, number: place, detail: id}) {
    const {format, start, marks} = this.kinds[kind];
    const number = place && place + start - 1;
    marks.set(
      id,
      number && format
        ? formatNumber(number, format)
        : noteMark({kind, number}),
    );
    return marks.get(id);
  }

  html(kind, id) {
    const {notes, renderer, marks} = this.kinds[kind];
    const blocks = notes.get(id)?.blocks;
    return html('div', {}, blocks && renderer.note(blocks, marks.get(id)));
  }

  *endnotes() {
    const ids = [...this.kinds.endnote.marks.keys()];
    if (ids.length > 0) {
      yield html('div', {class: 'note-rule', 'data-keep-next': ''});
    }
    for (const id of ids) {
      yield this.html('endnote', id);
    }
  }
}
