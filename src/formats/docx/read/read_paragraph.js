import {Mark} from 'prosemirror-model';
import {nodes} from '../../document/schema';
import {child} from '../../xml/query';
import {changeProps} from '../props';
import {attributesOf, rangeOf} from './context';
import {readInlines} from './read_inlines';

export function readParagraph(element, context) {
  const {wrapper} = context;
  const id = context.nextParagraphId();
  const settings = child(element, 'w:pPr');
  const content = readInlines(element.children, Mark.none, context);
  let props = context.propsOf(settings);

  // As a chip, a section break is kept and placed by the same rules as any other.
  const section = child(settings, 'w:sectPr');
  if (section) {
    props = changeProps('w:pPr', props, {'w:sectPr': null});
    content.push(
      nodes.chip.create({
        kind: 'section',
        sourceXmlRef: rangeOf(section),
        detail: context.propsOf(section),
      }),
    );
  }

  return nodes.paragraph.create(
    {
      id,
      sourceXmlRef: rangeOf(element),
      wrapper: wrapper?.start ?? null,
      attributes: attributesOf(element, settings),
      props,
      lock: wrapper?.lock ?? null,
      placeholder: wrapper?.placeholderFlag ? wrapper.typedProps : null,
    },
    content,
  );
}
