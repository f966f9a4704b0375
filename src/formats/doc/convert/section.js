import merge from 'lodash-es/merge';
import {tag} from '../../xml/write_xml';
import {i16, u16} from '../read/bytes';
import {gather, oneOf, onOff, propertiesXml, sets} from './properties';

const BREAKS = ['continuous', 'nextColumn', 'nextPage', 'evenPage', 'oddPage'];

const DEFAULTS = {
  type: {val: 'nextPage'},
  pgSz: {w: 12240, h: 15840},
  pgMar: {
    top: 1440,
    right: 1800,
    bottom: 1440,
    left: 1800,
    header: 720,
    footer: 720,
    gutter: 0,
  },
  cols: {space: 720},
};

const length = (name, attribute, read = u16) =>
  sets(name, operand => read(operand), attribute);

/** [MS-DOC] 2.6.4 */
const RULES = {
  0x3009: sets('type', oneOf(BREAKS)),
  0x301d: sets('pgSz', oneOf({0: 'portrait', 2: 'landscape'}), 'orient'),
  0xb01f: length('pgSz', 'w'),
  0xb020: length('pgSz', 'h'),
  0x9023: length('pgMar', 'top', i16),
  0x9024: length('pgMar', 'bottom', i16),
  0xb017: length('pgMar', 'header'),
  0xb018: length('pgMar', 'footer'),
  0xb021: length('pgMar', 'left'),
  0xb022: length('pgMar', 'right'),
  0xb025: length('pgMar', 'gutter'),
  0x500b: sets('cols', operand => u16(operand) + 1, 'num'),
  0x900c: length('cols', 'space'),
  0x3228: sets('bidi', onOff),
};

export const sectionXml = (sprms = []) =>
  tag('w:sectPr', {}, propertiesXml(merge({}, DEFAULTS, gather(sprms, RULES))));
