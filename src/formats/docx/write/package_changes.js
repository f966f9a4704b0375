import {COMMON} from '../../xml/namespaces';
import {parseXml} from '../../xml/parse_xml';
import {appending, insertion, splice} from '../../xml/splice';
import {tag} from '../../xml/write_xml';
import {partOfKind, relationshipsPartOf} from '../relationships';
import {successorOf} from '../schema_order';
import {declaringWordPrefix} from './prefixes';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const WORD_TYPE =
  'application/vnd.openxmlformats-officedocument.wordprocessingml';

function firstFree(nameFor, isTaken, from) {
  let number = from;
  while (isTaken(nameFor(number))) {
    number++;
  }
  return nameFor(number);
}

/** New parts, and new entries in old parts. No entry that a file has is ever rewritten. */
export class PackageChanges {
  newParts = new Map();
  newEntries = new Map();
  newIds = new Set();

  constructor(file) {
    this.file = file;
    this.folder = file.mainPart.replace(/[^/]*$/, '');
  }

  /** Entries for one part must be added in their schema order. */
  addEntry(part, xml) {
    if (!this.newEntries.has(part)) {
      this.newEntries.set(part, []);
    }
    this.newEntries.get(part).push(xml);
  }

  /** Relates the main part to a target, and gives the relationship's id. */
  relate(kind, Target, TargetMode) {
    const {mainPart, namespaces, relationships, zip} = this.file;
    const part = relationshipsPartOf(mainPart);
    const Id = firstFree(
      number => `rId${number}`,
      id => relationships.has(id) || this.newIds.has(id),
      relationships.size + this.newIds.size + 1,
    );
    this.newIds.add(Id);
    if (!zip.has(part)) {
      this.newParts.set(
        part,
        DECLARATION + tag('Relationships', {xmlns: COMMON.rel}),
      );
    }
    const Type = `${namespaces.r}/${kind}`;
    this.addEntry(part, tag('Relationship', {Id, Type, Target, TargetMode}));
    return Id;
  }

  /** Adds a part beside the main one, named by the first number that `nameFor` finds free. */
  addPart({kind, nameFor, ContentType, content}) {
    const name = firstFree(
      nameFor,
      target =>
        this.file.zip.has(this.folder + target) ||
        this.newParts.has(this.folder + target),
      1,
    );
    const part = this.folder + name;
    this.newParts.set(part, content);
    this.addEntry(
      '[Content_Types].xml',
      tag('Override', {PartName: `/${part}`, ContentType}),
    );
    return {part, id: this.relate(kind, name)};
  }

  /** The 'styles' or 'numbering' part, which is added if the file has none. */
  requirePart(kind) {
    const {namespaces, relationships} = this.file;
    return (
      partOfKind(relationships, kind) ??
      this.addPart({
        kind,
        nameFor: number => `${kind}${number > 1 ? number : ''}.xml`,
        ContentType: `${WORD_TYPE}.${kind}+xml`,
        content: DECLARATION + tag(`w:${kind}`, {'xmlns:w': namespaces.w}),
      }).part
    );
  }

  withEntries(source, entries) {
    const root = parseXml(source);
    const [rootPrefix = ''] =
      /^[\w.-]+:/.exec(source.slice(root.start + 1)) ?? [];
    const edits = [];
    let last = '';
    for (const entry of entries) {
      const [name] = /[\w:]+/.exec(entry);
      const xml = name.includes(':')
        ? declaringWordPrefix(entry, {...this.file, root})
        : `<${rootPrefix}${entry.slice(1)}`;
      const next = successorOf(name, root.children, root.name);
      if (next) {
        edits.push(insertion(next.start, xml));
      } else {
        last += xml;
      }
    }
    return splice(source, [...edits, appending(source, root, last)]);
  }

  /** The content of every part that is new or has gained entries, by name. */
  async parts() {
    const parts = new Map(this.newParts);
    for (const [part, entries] of this.newEntries) {
      const source = parts.get(part) ?? (await this.file.zip.readText(part));
      parts.set(part, this.withEntries(source, entries));
    }
    return parts;
  }
}
