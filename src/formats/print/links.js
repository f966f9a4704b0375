import {isSafeLink} from '../document/links';

/** A link's address if a PDF may lead there, and null if not. */
export const printableAddress = href => (isSafeLink(href) ? href : null);
