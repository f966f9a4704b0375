import clamp from 'lodash-es/clamp';
import {NodeSelection} from 'prosemirror-state';
import {nodes} from '../../formats/document/schema';
import {textWidthOf} from '../../formats/docx/page_setup';
import {fileOf} from '../plugins/opened_file';
import {undoStep} from './edit_command';
import {cellAt} from './table_selection';
import {insertInline} from './typing';

const NARROWEST = 16;
const CELL_MARGINS = 11;

export const selectedPicture = ({selection: {node}}) =>
  node?.type === nodes.picture ? node : null;

/** The width, in points, that the page or the cell has for something new at the selection. */
export function widthAvailable(state) {
  const cellWidth = cellAt(state)?.width;
  return cellWidth
    ? Math.max(cellWidth - CELL_MARGINS, NARROWEST)
    : textWidthOf(fileOf(state));
}

const atWidth = ({width, height}, newWidth) => ({
  width: newWidth,
  height: (height * newWidth) / width,
});

/** Sizes are in points. A picture is never wider than the text. */
export const insertPicture = picture =>
  undoStep((tr, state) => {
    const size = atWidth(
      picture,
      Math.min(picture.width, widthAvailable(state)),
    );
    return insertInline(tr, () => nodes.picture.create({...picture, ...size}));
  });

export const resizePicture = factor =>
  undoStep((tr, state) => {
    const {attrs} = selectedPicture(state) ?? {};
    if (!attrs?.width) {
      return null;
    }
    const {from} = tr.selection;
    const width = clamp(
      attrs.width * factor,
      Math.min(attrs.width, NARROWEST),
      Math.max(attrs.width, widthAvailable(state)),
    );
    tr.setNodeMarkup(from, null, {
      ...attrs,
      ...atWidth(attrs, width),
      isResized: true,
    });
    return (
      width !== attrs.width &&
      tr.setSelection(NodeSelection.create(tr.doc, from))
    );
  });
