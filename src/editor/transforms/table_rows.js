import {nodes} from '../../formats/document/schema';
import {withoutRevisions} from '../../formats/docx/props';
import {continuesMerge, slotAt, slotsOf} from '../../formats/docx/table_grid';
import {tag, valueTag} from '../../formats/xml/write_xml';
import {duplicate} from './duplicate';
import {
  emptyLike,
  inserted,
  withChildren,
  without,
  withProps,
} from './table_parts';

/** Adds a row like the one at `modelIndex`. A merge that it falls inside takes it in. */
export function withRow(table, index, modelIndex) {
  const model = table.child(modelIndex);
  const cells = slotsOf(model).map(({cell, from}) =>
    emptyLike(cell, {
      'w:vMerge': continuesMerge(table, index, from) && tag('w:vMerge'),
    }),
  );
  const row = nodes.row.create(
    {
      props: withoutRevisions(model.attrs.props),
      exceptions: withoutRevisions(model.attrs.exceptions),
    },
    cells,
  );
  const changes = {
    'w:cnfStyle': null,
    ...(index > modelIndex && {'w:tblHeader': null}),
  };
  return withChildren(
    table,
    inserted(table.children, index, withProps(row, changes)),
  );
}

/** A merge that began in the row begins in the next, and keeps its text. */
export function withoutRow(table, index) {
  const takeOver = ({cell, from}) => {
    const top =
      continuesMerge(table, index + 1, from) &&
      !continuesMerge(table, index, from) &&
      slotAt(table.child(index), from).cell;
    if (!top) {
      return cell;
    }
    const hidden = cell.children.filter(
      block => block.content.size > 0 || block.isLeaf,
    );
    const merged = withChildren(cell, [...duplicate(top.content), ...hidden]);
    return withProps(merged, {'w:vMerge': valueTag('w:vMerge', 'restart')});
  };
  const rows = table.children.map((row, at) =>
    at === index + 1 ? withChildren(row, slotsOf(row).map(takeOver)) : row,
  );
  return withChildren(table, without(rows, index));
}
