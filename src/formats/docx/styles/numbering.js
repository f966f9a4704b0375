import mapValues from 'lodash-es/mapValues';
import memoize from 'lodash-es/memoize';
import {parseXml} from '../../xml/parse_xml';
import {
  child,
  childrenNamed,
  childValue,
  descendant,
  isOn,
  valueOf,
} from '../../xml/query';
import {tag} from '../../xml/write_xml';
import {BUILT_IN_LISTS} from './built_in_lists';

export const DEEPEST_LEVEL = 8;

const indexBy = (elements, attribute) =>
  new Map(elements.map(element => [element.attrs[attribute], element]));

function readLevel(element, override) {
  const startOverride = childValue(override, 'w:startOverride');
  const restartsAfter = childValue(element, 'w:lvlRestart');
  return (
    element && {
      element,
      format: valueOf(descendant(element, 'w:numFmt')) ?? 'decimal',
      text: childValue(element, 'w:lvlText') ?? '',
      style: childValue(element, 'w:pStyle'),
      start: Number(startOverride ?? childValue(element, 'w:start')) || 0,
      startsAnew: startOverride !== undefined,
      restartsAfter: Number(restartsAfter ?? Infinity),
      isLegal: isOn(child(element, 'w:isLgl')),
    }
  );
}

function readLevels(abstract, num) {
  const levels = indexBy(childrenNamed(abstract, 'w:lvl'), 'w:ilvl');
  const overrides = indexBy(childrenNamed(num, 'w:lvlOverride'), 'w:ilvl');
  return Array.from({length: DEEPEST_LEVEL + 1}, (_, index) => {
    const override = overrides.get(String(index));
    return readLevel(
      child(override, 'w:lvl') ?? levels.get(String(index)),
      override,
    );
  });
}

const NEW_LEVELS = mapValues(BUILT_IN_LISTS, xml =>
  readLevels(parseXml(tag('w:abstractNum', {}, xml))),
);

export const kindOfLevel = level =>
  level.format === 'bullet' ? 'bullet' : 'decimal';

/** A file's list definitions. */
export class Numbering {
  constructor(root) {
    this.abstracts = indexBy(
      childrenNamed(root, 'w:abstractNum'),
      'w:abstractNumId',
    );
    this.nums = indexBy(childrenNamed(root, 'w:num'), 'w:numId');
  }

  abstractOf(num) {
    const abstract = this.abstracts.get(childValue(num, 'w:abstractNumId'));
    const link = childValue(abstract, 'w:numStyleLink');
    const linked =
      link &&
      [...this.abstracts.values()].find(
        other => childValue(other, 'w:styleLink') === link,
      );
    return linked || abstract;
  }

  ownList = memoize(numId => {
    const num = this.nums.get(numId);
    const abstract = this.abstractOf(num);
    // Word counts together all lists that share an abstract definition.
    return (
      abstract && {numId, counter: abstract, levels: readLevels(abstract, num)}
    );
  });

  /** The list with an id. `newList` is its kind if an edit made it. */
  list(numId, newList) {
    if (!(Number(numId) > 0)) {
      return null;
    }
    return (
      this.ownList(numId) ??
      (newList && {numId, counter: numId, levels: NEW_LEVELS[newList]})
    );
  }

  /** The ids of the file's plain lists of a kind: not those that number its headings. */
  idsOfKind(kind) {
    return [...this.nums.keys()].filter(numId => {
      const first = this.list(numId)?.levels[0];
      const isPlain =
        kind === 'bullet'
          ? first?.text.trim()
          : /^%1\W$/.test(first?.text) && first.start === 1;
      return first?.format === kind && isPlain && !first.style;
    });
  }
}
