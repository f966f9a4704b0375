import memoize from 'lodash-es/memoize';
import {readHeaderOrFooter} from '../docx/side_parts';
import {child, childrenNamed, isOn} from '../xml/query';
import {sideRenderer} from './side_renderer';

/**
 * Gives a function that reads a section's `header` and `footer`. It must see the sections
 * in order, since one keeps those of the section before unless it names its own.
 */
export function runningTextReader(file) {
  const ids = {header: new Map(), footer: new Map()};
  const hasEvenPages = isOn(child(file.settings, 'w:evenAndOddHeaders'));

  const render = memoize(async id => {
    const part = id && file.relationships.get(id)?.part;
    return part
      ? (await sideRenderer(file, part)).story(
          await readHeaderOrFooter(file, id),
        )
      : '';
  });

  async function read(section, kind) {
    for (const {attrs} of childrenNamed(section, `w:${kind}Reference`)) {
      ids[kind].set(attrs['w:type'] ?? 'default', attrs['r:id']);
    }
    const ofType = type => render(ids[kind].get(type));
    return {
      first: isOn(child(section, 'w:titlePg')) ? await ofType('first') : null,
      even: hasEvenPages ? await ofType('even') : null,
      odd: await ofType('default'),
    };
  }

  return async section => ({
    header: await read(section, 'header'),
    footer: await read(section, 'footer'),
  });
}
