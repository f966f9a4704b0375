import JSZip from 'jszip';
import clamp from 'lodash-es/clamp';
import memoize from 'lodash-es/memoize';
import {relationshipsPartOf} from '../../docx/relationships';
import {TWIPS_PER_POINT} from '../../docx/units';
import {writePicture} from '../../docx/write/write_picture';
import {COMMON, TRANSITIONAL} from '../../xml/namespaces';
import {tag} from '../../xml/write_xml';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const OPEN_XML_TYPE = 'application/vnd.openxmlformats';
const LONGEST_SIDE = 1584;

// A fixed date, so that one .doc always gives the same bytes.
const ENTRY = {createFolders: false, date: new Date(Date.UTC(1980, 0, 1))};

const DEFAULT_TYPES = Object.entries({
  rels: `${OPEN_XML_TYPE}-package.relationships+xml`,
  xml: 'application/xml',
  jpeg: 'image/jpeg',
  png: 'image/png',
}).map(([Extension, ContentType]) => tag('Default', {Extension, ContentType}));

const pointsOf = twips => clamp(twips / TWIPS_PER_POINT || 0, 1, LONGEST_SIDE);

/** What one part refers to. */
class Part {
  relationships = [];

  constructor(owner) {
    this.owner = owner;
  }

  relate(kind, Target, TargetMode) {
    const Id = `rId${this.relationships.length + 1}`;
    const Type = `${TRANSITIONAL.r}/${kind}`;
    this.relationships.push(
      tag('Relationship', {Id, Type, Target, TargetMode}),
    );
    return Id;
  }

  linkTo = memoize(url =>
    this.relate('hyperlink', url.replaceAll(' ', '%20'), 'External'),
  );

  pictureXml({image, width, height, ...shape}) {
    const additions = {
      nextDrawingId: () => ++this.owner.lastDrawingId,
      embed: () => this.relate('image', this.owner.addImage(image)),
    };
    return writePicture(
      {attrs: {...shape, width: pointsOf(width), height: pointsOf(height)}},
      {additions, namespaces: TRANSITIONAL},
    );
  }
}

/** A new .docx, built a part at a time. */
export class Package {
  zip = new JSZip();
  types = [...DEFAULT_TYPES];
  lastDrawingId = 0;
  lastImageNumber = 0;

  newPart = () => new Part(this);

  addImage = memoize(({type, bytes}) => {
    const name = `media/image${++this.lastImageNumber}.${type}`;
    this.zip.file(`word/${name}`, bytes, {...ENTRY, compression: 'STORE'});
    return name;
  });

  addXml(name, root, attributes, content) {
    const xml = DECLARATION + tag(root, attributes, content);
    this.zip.file(name, new TextEncoder().encode(xml), ENTRY);
  }

  addRelationships(name, {relationships}) {
    this.addXml(
      relationshipsPartOf(name),
      'Relationships',
      {xmlns: COMMON.rel},
      relationships.join(''),
    );
  }

  /** Adds word/`kind`.xml, and the relationships that `part` has gathered for it. */
  add(kind, content, part) {
    const name = `word/${kind}.xml`;
    const type = kind === 'document' ? 'document.main' : kind;
    const ContentType = `${OPEN_XML_TYPE}-officedocument.wordprocessingml.${type}+xml`;
    const namespaces = {'xmlns:w': TRANSITIONAL.w, 'xmlns:r': TRANSITIONAL.r};
    this.types.push(tag('Override', {PartName: `/${name}`, ContentType}));
    this.addXml(name, `w:${kind}`, namespaces, content);
    if (part.relationships.length > 0) {
      this.addRelationships(name, part);
    }
  }

  toBytes() {
    const root = this.newPart();
    root.relate('officeDocument', 'word/document.xml');
    this.addRelationships('', root);
    this.addXml(
      '[Content_Types].xml',
      'Types',
      {xmlns: COMMON.ct},
      this.types.join(''),
    );
    return this.zip.generateAsync({
      type: 'uint8array',
      compression: 'DEFLATE',
      compressionOptions: {level: 1},
    });
  }
}
