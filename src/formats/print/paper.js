/** Upright sizes in whole points, which is all that the phones' printers take. */
export const PAPERS = {A4: [595, 842], Letter: [612, 792]};

/** How near to the paper's edge a table or a tab that overruns the margin may come, in points. */
export const NEAREST_TO_EDGE = 12;

/**
 * Pages are laid out at three times their size and scaled down to print. Browsers round
 * lines and borders to pixels and enlarge tiny text, and not alike on screen and on paper.
 */
export const PIXELS_PER_POINT = 4;
