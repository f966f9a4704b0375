const names = list => list.split(/\s+/).map(name => `w:${name}`);

/** The order that ECMA-376 sets for each element's children. Word rejects any other. */
const SCHEMA_ORDER = {
  'w:rPr': names(`ins del moveFrom moveTo rStyle rFonts b bCs i iCs caps
    smallCaps strike dstrike outline shadow emboss imprint noProof snapToGrid
    vanish webHidden color spacing w kern position sz szCs highlight u effect bdr
    shd fitText vertAlign rtl cs em lang eastAsianLayout specVanish oMath
    rPrChange`),
  'w:pPr': names(`pStyle keepNext keepLines pageBreakBefore framePr widowControl
    numPr suppressLineNumbers pBdr shd tabs suppressAutoHyphens kinsoku wordWrap
    overflowPunct topLinePunct autoSpaceDE autoSpaceDN bidi adjustRightInd
    snapToGrid spacing ind contextualSpacing mirrorIndents suppressOverlap jc
    textDirection textAlignment textboxTightWrap outlineLvl divId cnfStyle rPr
    sectPr pPrChange`),
  'w:tblPr': names(`tblStyle tblpPr tblOverlap bidiVisual tblStyleRowBandSize
    tblStyleColBandSize tblW jc tblCellSpacing tblInd tblBorders shd tblLayout
    tblCellMar tblLook tblCaption tblDescription tblPrChange`),
  'w:trPr': names(`cnfStyle divId gridBefore gridAfter wBefore wAfter cantSplit
    trHeight tblHeader tblCellSpacing jc hidden ins del trPrChange`),
  'w:tcPr':
    names(`cnfStyle tcW gridSpan hMerge vMerge tcBorders shd noWrap tcMar
    textDirection tcFitText vAlign hideMark headers cellIns cellDel cellMerge
    tcPrChange`),
  'w:numbering': names('numPicBullet abstractNum num numIdMacAtCleanup'),
};

/** The first of `siblings` that must follow a new child `name`. Extensions come last. */
export function successorOf(name, siblings, parentName) {
  const order = SCHEMA_ORDER[parentName];
  const allowedBefore = order?.slice(0, order.indexOf(name) + 1);
  return order && siblings.find(other => !allowedBefore.includes(other.name));
}
