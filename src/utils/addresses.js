/** Only web, email and phone links are ever made or opened. */
export const isSafeUrl = url => /^(https?:\/\/|mailto:|tel:)\S/i.test(url);

/** The URL for an address as people type it, or null if it is not one. */
export function urlFor(typed) {
  const address = typed.trim();
  if (isSafeUrl(address)) {
    return address.replace(/\s/g, encodeURIComponent);
  }
  if (/^[^\s@:/]+@[^\s@]+\.[^\s@]+$/.test(address)) {
    return `mailto:${address}`;
  }
  if (/^\+?[\d\s()-]{7,}$/.test(address)) {
    return `tel:${address.replace(/[^\d+]/g, '')}`;
  }
  return /^[^\s:/.]+(\.[^\s:/.]+)+(:\d+)?([/?#]\S*)?$/.test(address)
    ? `https://${address}`
    : null;
}
