export const MB = 1024 * 1024;

// Far above any real document, and far below what would stall or end the page.
export const MAX_PART_MB = 100;
export const MAX_UNPACKED_MB = 500;
export const MAX_PARTS = 10000;
export const MAX_DEPTH = 256;
