import {fromUint8Array} from 'js-base64';
import {hasRoomFor} from '../../formats/print/batches';
import {printHtml} from '../../formats/print/print_html';
import {printoutOf} from '../../formats/print/printout';
import {fontRules, fontsOn, loadFonts} from './fonts';
import {PageNumbers} from './page_numbers';
import {paginate} from './paginate';
import {Stage, STYLE_SHEET} from './stage';

const SLICE_MS = 50;

/** One export: lays a document out a slice at a time, then hands its pages out in batches. */
export class PdfJob {
  pages = [];
  numbers = new PageNumbers();
  /** The names of what could not be drawn. */
  absent = new Set();

  static async begin(file, doc, {pageSize, title}) {
    const [printout] = await Promise.all([
      printoutOf(file, doc, pageSize),
      loadFonts(),
    ]);
    return new PdfJob(file, printout, title);
  }

  constructor(file, printout, title) {
    Object.assign(this, {file, printout, title});
    this.stage = new Stage();
    this.sheets = paginate(printout, this.stage);
  }

  keep(sheet) {
    sheet.alignText();
    const {element, number, section, setup} = sheet;
    const page = {number, section, setup};
    this.numbers.note(page, element);
    element
      .querySelectorAll('.absent')
      .forEach(box => this.absent.add(box.textContent));

    this.pages.push({
      ...page,
      element,
      size: setup.paper,
      fonts: fontsOn(element),
    });
  }

  /** Lays out some more. The `pageCount` and what is `absent` come with the last slice. */
  layOut() {
    const end = performance.now() + SLICE_MS;
    while (performance.now() < end) {
      const {done, value: sheet} = this.sheets.next();
      if (done) {
        return {
          progress: 1,
          pageCount: this.pages.length,
          absent: [...this.absent],
        };
      }
      this.keep(sheet);
    }
    return {progress: this.printout.progress()};
  }

  /** Gives a page its images through style rules, so that a logo on every page is sent once. */
  async addPictures(element, batch) {
    for (const image of element.querySelectorAll('img[data-part]')) {
      const {part} = image.dataset;
      if (!batch.pictures.has(part)) {
        const bytes = await this.file.zip
          .readBytes(part)
          .catch(() => new Uint8Array());
        const name = `image-${batch.pictures.size}`;
        const rule = `.${name}{content:url(data:image/png;base64,${fromUint8Array(bytes)})}`;
        batch.pictures.set(part, {name, rule});
        batch.bytes += rule.length;
      }
      image.className = batch.pictures.get(part).name;
    }
  }

  /** Gives up the next pages, as `{html, size, pageCount}`. */
  async takeBatch() {
    const batch = {pages: [], bytes: 0, pictures: new Map()};
    while (this.pages.length > 0 && hasRoomFor(this.pages[0], batch)) {
      const {element, ...page} = this.pages.shift();
      this.numbers.fill(page, element, this.stage);
      await this.addPictures(element, batch);
      const html = element.outerHTML;
      batch.pages.push({...page, html});
      batch.bytes += html.length;
    }
    const {pages, pictures} = batch;
    const [{size}] = pages;
    const styleSheet = [
      fontRules(new Set(pages.flatMap(({fonts}) => [...fonts]))),
      STYLE_SHEET,
      ...Array.from(pictures.values(), ({rule}) => rule),
    ].join('');
    const html = printHtml({
      title: this.title,
      size,
      styleSheet,
      pages: pages.map(page => page.html),
    });
    return {html, size, pageCount: pages.length};
  }

  end() {
    this.stage.remove();
  }
}
