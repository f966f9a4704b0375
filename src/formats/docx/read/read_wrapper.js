import {child, childValue, isOn} from '../../xml/query';
import {rangeOf} from './context';

export const isWrapper = ({name}) => name === 'w:sdt' || name === 'w:customXml';

function lockOf(settings) {
  if (/contentLocked/i.test(childValue(settings, 'w:lock'))) {
    return 'locked';
  }
  // Word overwrites a bound control from its data on opening, so an edit would be lost.
  // A repeating section is bound only by its number of items.
  const has = suffix =>
    settings?.children.some(({name}) => name.endsWith(suffix));
  return has(':dataBinding') && !has(':repeatingSection') ? 'bound' : null;
}

/**
 * Notes a content control or custom XML element around blocks, rows or cells.
 * Gives the elements inside it, and the context in which to read them.
 */
export function enterWrapper(element, context) {
  const settings = child(element, 'w:sdtPr');
  const content =
    element.name === 'w:sdt' ? child(element, 'w:sdtContent') : element;
  const inside =
    content?.children.filter(({name}) => name !== 'w:customXmlPr') ?? [];
  const placeholderFlag = child(settings, 'w:showingPlcHdr');
  const outer = context.wrapper;
  const wrapper = {
    outer,
    start: element.start,
    contentStart: inside[0]?.start ?? element.end,
    contentEnd: inside.at(-1)?.end ?? element.end,
    end: element.end,
    // Word lets a control be filled in even where the group around it is locked.
    lock:
      lockOf(settings) ??
      (settings && outer?.lock === 'locked' ? null : outer?.lock),
    placeholderFlag: isOn(placeholderFlag) ? rangeOf(placeholderFlag) : null,
    typedProps: context.propsOf(child(settings, 'w:rPr')),
  };
  context.frame.wrappers.set(wrapper.start, wrapper);
  return {inside, context: {...context, wrapper}};
}

/** The attributes that tell where a block, row or cell stands in the source. */
export const placeOf = (element, {wrapper}) => ({
  sourceXmlRef: rangeOf(element),
  wrapper: wrapper?.start ?? null,
});
