const OPEN_XML = 'http://schemas.openxmlformats.org';
const PURL = 'http://purl.oclc.org/ooxml';
const WORD_2010 = 'http://schemas.microsoft.com/office/word/2010';

export const TRANSITIONAL = {
  w: `${OPEN_XML}/wordprocessingml/2006/main`,
  r: `${OPEN_XML}/officeDocument/2006/relationships`,
  m: `${OPEN_XML}/officeDocument/2006/math`,
  a: `${OPEN_XML}/drawingml/2006/main`,
  wp: `${OPEN_XML}/drawingml/2006/wordprocessingDrawing`,
  pic: `${OPEN_XML}/drawingml/2006/picture`,
  c: `${OPEN_XML}/drawingml/2006/chart`,
  dgm: `${OPEN_XML}/drawingml/2006/diagram`,
};

export const STRICT = {
  w: `${PURL}/wordprocessingml/main`,
  r: `${PURL}/officeDocument/relationships`,
  m: `${PURL}/officeDocument/math`,
  a: `${PURL}/drawingml/main`,
  wp: `${PURL}/drawingml/wordprocessingDrawing`,
  pic: `${PURL}/drawingml/picture`,
  c: `${PURL}/drawingml/chart`,
  dgm: `${PURL}/drawingml/diagram`,
};

export const COMMON = {
  rel: `${OPEN_XML}/package/2006/relationships`,
  ct: `${OPEN_XML}/package/2006/content-types`,
  mc: `${OPEN_XML}/markup-compatibility/2006`,
  w14: `${WORD_2010}/wordml`,
  w15: 'http://schemas.microsoft.com/office/word/2012/wordml',
  wps: `${WORD_2010}/wordprocessingShape`,
  wpg: `${WORD_2010}/wordprocessingGroup`,
  v: 'urn:schemas-microsoft-com:vml',
  o: 'urn:schemas-microsoft-com:office:office',
};

/** The prefix by which our code knows each namespace, whatever a file calls it. */
export const USUAL_PREFIXES = new Map(
  [TRANSITIONAL, STRICT, COMMON]
    .flatMap(Object.entries)
    .map(([prefix, uri]) => [uri, prefix]),
);
