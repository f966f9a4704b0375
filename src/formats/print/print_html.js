import {html} from '../layout/html';
import {escapeText} from '../xml/write_xml';
import {PIXELS_PER_POINT} from './paper';

const CSS_PIXELS_PER_POINT = 96 / 72;

// The phones print in a WebView that has scripts on, and on Android file access too.
const POLICY = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  'img-src data:',
  'font-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/*
 * WebKit fits the widest content to the paper, so a sheet is exactly as wide as that.
 * It is a little shorter, or rounding would add a blank page after each.
 */
const sheetRules = ({width, height}) => `
@page{margin:0}
body{margin:0}
.sheet{width:${width}pt;height:${height - 1}pt;contain:strict;overflow:hidden}
.sheet+.sheet{break-before:page}
.page{transform:scale(calc(var(--scale)*${CSS_PIXELS_PER_POINT / PIXELS_PER_POINT}));transform-origin:0 0}`;

/** A document of finished pages of one `size`, which runs nothing and fetches nothing. */
export const printHtml = ({title, size, styleSheet, pages}) =>
  `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<title>${escapeText(title)}</title>
<style>${styleSheet}${sheetRules(size)}</style></head>
<body>${pages.map(page => html('div', {class: 'sheet'}, page)).join('')}</body></html>`;
