/** Whether a link from outside may be kept: one to the web, an email address or a phone number. */
export const isSafeLink = href => /^(https?:\/\/|mailto:|tel:)/i.test(href);
