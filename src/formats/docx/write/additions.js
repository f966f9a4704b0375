import {toUint8Array} from 'js-base64';
import memoize from 'lodash-es/memoize';
import {childrenNamed, childValue, valueOf} from '../../xml/query';
import {tag, valueTag} from '../../xml/write_xml';
import {readProps} from '../props';
import {readRelatedXml} from '../relationships';
import {BUILT_IN_LISTS} from '../styles/built_in_lists';
import {BUILT_IN_STYLES} from '../styles/built_in_styles';
import {PackageChanges} from './package_changes';

/**
 * What the paragraphs written in one save need from the other parts. It is worked out
 * afresh each time, so an edit that was taken back leaves nothing behind.
 */
export class Additions {
  styleIds = new Set();
  lists = new Map();
  drawingId = 0;

  constructor(file) {
    this.file = file;
    this.changes = new PackageChanges(file);
  }

  noteParagraph({attrs: {props, newList, sourceXmlRef}}) {
    const {styles, source} = this.file;
    const style = valueOf(readProps(props)['w:pStyle']);
    const isMissing = BUILT_IN_STYLES.has(style) && !styles.ownIds.has(style);
    // A file may name a style that it lacks. That is not the edit's doing.
    if (
      isMissing &&
      !(sourceXmlRef && source.slice(...sourceXmlRef).includes(`"${style}"`))
    ) {
      this.styleIds.add(style);
    }
    const numId = newList && childValue(readProps(props)['w:numPr'], 'w:numId');
    if (Number(numId) > 0) {
      this.lists.set(numId, newList);
    }
  }

  linkTo = memoize(url => this.changes.relate('hyperlink', url, 'External'));

  /** The relationship id for a picture's image. */
  embed = memoize(
    ({part, dataUrl}) => {
      if (part) {
        return this.changes.relate('image', encodeURI(`/${part}`));
      }
      const [header, base64] = dataUrl.split(',');
      const [ContentType, extension] = /image\/(\w+)/.exec(header);
      return this.changes.addPart({
        kind: 'image',
        nameFor: number => `media/image${number}.${extension}`,
        ContentType,
        content: toUint8Array(base64),
      }).id;
    },
    ({part, dataUrl}) => part ?? dataUrl,
  );

  nextDrawingId() {
    this.takenDrawingIds ??= new Set(
      Array.from(
        this.file.source.matchAll(/docPr\b[^>]*?\sid=["'](\d+)/g),
        match => Number(match[1]),
      ),
    );
    do {
      this.drawingId++;
    } while (this.takenDrawingIds.has(this.drawingId));
    return this.drawingId;
  }

  addStyles() {
    const part = this.changes.requirePart('styles');
    for (const id of this.styleIds) {
      this.changes.addEntry(
        part,
        BUILT_IN_STYLES.get(id)(this.file.styles.bodyStyle),
      );
    }
  }

  async addLists() {
    const part = this.changes.requirePart('numbering');
    const taken = childrenNamed(
      await readRelatedXml(this.file, 'numbering'),
      'w:abstractNum',
    ).map(({attrs}) => Number(attrs['w:abstractNumId']) || 0);
    const firstId = Math.max(0, ...taken) + 1;
    [...this.lists.values()].forEach((kind, index) =>
      this.changes.addEntry(
        part,
        tag(
          'w:abstractNum',
          {'w:abstractNumId': firstId + index},
          BUILT_IN_LISTS[kind],
        ),
      ),
    );
    [...this.lists.keys()].forEach((numId, index) =>
      this.changes.addEntry(
        part,
        tag(
          'w:num',
          {'w:numId': numId},
          valueTag('w:abstractNumId', firstId + index),
        ),
      ),
    );
  }

  async changedParts() {
    if (this.styleIds.size > 0) {
      this.addStyles();
    }
    if (this.lists.size > 0) {
      await this.addLists();
    }
    return this.changes.parts();
  }
}
