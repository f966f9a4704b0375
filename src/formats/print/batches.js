// Android gives up on a print after 30 s, and iOS prints on the thread that draws the screen.
const MOST_PAGES = 50;
const MOST_BYTES = 6 * 1024 * 1024;

/**
 * Whether a batch of pages, with `bytes` of HTML and pictures so far, can take one more.
 * A phone prints a batch on paper of one size.
 */
export const hasRoomFor = (page, {pages, bytes}) =>
  pages.length === 0 ||
  (pages.length < MOST_PAGES &&
    bytes < MOST_BYTES &&
    page.size.width === pages[0].size.width);
