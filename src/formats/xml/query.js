export const child = (element, name) =>
  element?.children.find(candidate => candidate.name === name);

export const childrenNamed = (element, name) =>
  element?.children.filter(candidate => candidate.name === name) ?? [];

/** The outermost elements of this name below `element`, in document order. */
export const descendants = (element, name) =>
  element?.children.flatMap(candidate =>
    candidate.name === name ? [candidate] : descendants(candidate, name),
  ) ?? [];

export const descendant = (element, name) => descendants(element, name)[0];

export const valueOf = element => element?.attrs['w:val'];

export const childValue = (element, name) => valueOf(child(element, name));

export const isTrue = value => ['1', 'true', 'on'].includes(value);

/** An on/off element such as `<w:b/>` is on unless its value says otherwise. */
export const isOn = element =>
  Boolean(element) && isTrue(valueOf(element) ?? 'true');
