import {child, childrenNamed, childValue, isOn, valueOf} from '../../xml/query';

/** A form's check box or drop-down has no result: its value is among its settings. */
function formValue(settings) {
  const box = child(settings, 'w:checkBox');
  const list = child(settings, 'w:ddList');
  if (box) {
    return isOn(child(box, 'w:checked') ?? child(box, 'w:default')) ? '☒' : '☐';
  }
  const index =
    childValue(list, 'w:result') ?? childValue(list, 'w:default') ?? 0;
  return valueOf(childrenNamed(list, 'w:listEntry')[index]);
}

/** Nor has a button, such as a template's "Click here and type": its instruction ends with its label. */
export const buttonLabel = instruction =>
  /^\s*(?:MACRO|GOTO)BUTTON\s+\S+\s(.*)/i.exec(instruction)?.[1].trim();

/** Keeps track of the complex fields that are open, at each w:fldChar. */
export function followField(element, {fields, fieldChip}) {
  const type = element.attrs['w:fldCharType'];
  if (type === 'begin') {
    // OpenOffice begins a field twice, and ends it once.
    if (fields.at(-1) !== 'begun') {
      fields.push('begun');
    }
    fieldChip.formValue ??= formValue(child(element, 'w:ffData'));
  } else if (fields.pop() && type === 'separate') {
    fields.push('result');
  }
}
