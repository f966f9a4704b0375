import mapKeys from 'lodash-es/mapKeys';
import mapValues from 'lodash-es/mapValues';
import memoize from 'lodash-es/memoize';
import sortBy from 'lodash-es/sortBy';
import {changeProps} from '../../docx/props';
import {tag} from '../../xml/write_xml';

/*
 * Properties are gathered as plain objects in the shape of their XML, without the
 * "w:": `{spacing: {after: 120}, numPr: {ilvl: {val: 0}}}`.
 */

/** Applies sprms in order. `rules[code](operand, context)` gives what each one sets. */
export function gather(sprms, rules, context) {
  const properties = {};
  for (const {code, operand} of sprms) {
    const changes = rules[code]?.(operand, context);
    for (const name in changes) {
      properties[name] = {...properties[name], ...changes[name]};
    }
  }
  return properties;
}

/** A rule for an element with one value, which `read` takes from the operand. */
export const sets =
  (name, read, attribute = 'val') =>
  (operand, context) => ({[name]: {[attribute]: read(operand, context)}});

/** Reads an operand that chooses one of `values`. The first stands for any other. */
export const oneOf = values => operand => values[operand[0]] ?? values[0];

export const onOff = ([value]) => (value ? 1 : 0);

export const SIDES = ['top', 'left', 'bottom', 'right'];

const CHILD_ORDER = ['ilvl', 'numId', ...SIDES];

function propertyXml(name, property) {
  const attributes = {};
  const children = [];
  for (const [key, value] of Object.entries(property)) {
    if (value instanceof Object) {
      children.push([key, value]);
    } else {
      attributes[`w:${key}`] = value;
    }
  }
  const content = sortBy(children, ([key]) => CHILD_ORDER.indexOf(key))
    // Children of one name, such as tab stops, are keyed as "tab 720".
    .map(([key, value]) => propertyXml(key.split(' ')[0], value))
    .join('');
  return tag(`w:${name}`, attributes, content);
}

/** The XML of properties that are listed in the schema's order. */
export const propertiesXml = properties =>
  Object.entries(properties)
    .map(([name, property]) => (property ? propertyXml(name, property) : ''))
    .join('');

/** The same for the children of a w:rPr or w:pPr, in any order. */
export const sortedXml = memoize(
  (parent, properties) => {
    const children = mapKeys(
      mapValues(properties, (property, name) => propertyXml(name, property)),
      (_, name) => `w:${name}`,
    );
    return changeProps(parent, '', children);
  },
  (parent, properties) => parent + JSON.stringify(properties),
);

/** An element around some XML, or nothing if there is none. */
export const around = (name, xml) => xml && tag(name, {}, xml);
