const SAFE_LINK = /^(https?:\/\/|mailto:|tel:)/i;

/** A link's address if a PDF may lead there, and null if not. */
export const printableAddress = href => (SAFE_LINK.test(href) ? href : null);
