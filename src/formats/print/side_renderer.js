import {readRelationships} from '../docx/relationships';
import {PrintRenderer} from './print_renderer';

/** A renderer for what was read from a part beside the body, such as a header. */
export const sideRenderer = async ({zip, styles, settings}, part) =>
  new PrintRenderer(styles, {
    settings,
    source: await zip.readText(part),
    relationships: await readRelationships(zip, part),
  });
