export const MB = 1024 * 1024;

/** A larger file opens with a warning. */
export const SLOW_FILE_MB = 50;

export const MAX_FILE_MB = 200;
