const fs = require('node:fs');
const path = require('node:path');
const JSZip = require('jszip');

const OPEN_XML = 'http://schemas.openxmlformats.org';
const W = `xmlns:w="${OPEN_XML}/wordprocessingml/2006/main"`;
const TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml';

const relationships = targets =>
  `<Relationships xmlns="${OPEN_XML}/package/2006/relationships">${Object.entries(
    targets,
  )
    .map(
      ([kind, target], index) =>
        `<Relationship Id="rId${index + 1}" Type="${OPEN_XML}/officeDocument/2006/relationships/${kind}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

const PARTS = {
  '[Content_Types].xml': `<Types xmlns="${OPEN_XML}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/><Override PartName="/word/document.xml" ContentType="${TYPE}.document.main+xml"/><Override PartName="/word/styles.xml" ContentType="${TYPE}.styles+xml"/><Override PartName="/word/settings.xml" ContentType="${TYPE}.settings+xml"/></Types>`,
  '_rels/.rels': relationships({officeDocument: 'word/document.xml'}),
  'word/_rels/document.xml.rels': relationships({
    styles: 'styles.xml',
    settings: 'settings.xml',
  }),
  'word/document.xml': `<w:document ${W}><w:body><w:p/><w:sectPr><w:pgSz w:w="11906" w:h="16838"/><w:pgMar w:top="1440" w:right="1440" w:bottom="1440" w:left="1440" w:header="708" w:footer="708" w:gutter="0"/></w:sectPr></w:body></w:document>`,
  'word/styles.xml': `<w:styles ${W}><w:docDefaults><w:rPrDefault><w:rPr><w:rFonts w:ascii="Calibri" w:hAnsi="Calibri"/><w:sz w:val="22"/><w:szCs w:val="22"/></w:rPr></w:rPrDefault><w:pPrDefault><w:pPr><w:spacing w:after="160" w:line="259" w:lineRule="auto"/></w:pPr></w:pPrDefault></w:docDefaults><w:style w:type="paragraph" w:default="1" w:styleId="Normal"><w:name w:val="Normal"/><w:qFormat/></w:style></w:styles>`,
  'word/settings.xml': `<w:settings ${W}><w:compat><w:compatSetting w:name="compatibilityMode" w:uri="http://schemas.microsoft.com/office/word" w:val="15"/></w:compat></w:settings>`,
};

const zip = new JSZip();
for (const [name, xml] of Object.entries(PARTS)) {
  zip.file(
    name,
    `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n${xml}`,
    {
      createFolders: false,
      date: new Date(Date.UTC(2027, 0, 1)),
    },
  );
}
zip
  .generateAsync({type: 'nodebuffer', compression: 'DEFLATE'})
  .then(bytes =>
    fs.writeFileSync(
      path.join(__dirname, '../assets/templates/blank.docx'),
      bytes,
    ),
  );
