import {PDFDocument} from 'pdf-lib';

/** One PDF that is made from several. */
export class JoinedPdf {
  static async create(title) {
    const whole = await PDFDocument.create({updateMetadata: false});
    whole.setTitle(title);
    return new JoinedPdf(whole);
  }

  constructor(whole) {
    this.whole = whole;
  }

  async add(bytes) {
    const part = await PDFDocument.load(bytes, {updateMetadata: false});
    const pages = await this.whole.copyPages(part, part.getPageIndices());
    pages.forEach(page => this.whole.addPage(page));
  }

  bytes() {
    return this.whole.save({objectsPerTick: 500});
  }
}
