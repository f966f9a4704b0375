import pTimeout from 'p-timeout';

// iOS never answers if its print fails to load.
const STEP_TIMEOUT = {
  milliseconds: 60000,
  message: 'It took too long. Close other apps, then try again.',
};
const SHARE_OF_LAYOUT = 0.4;

/** The steps of one export. The page lays out and joins; the device prints, a batch at a time. */
export class PdfExport {
  constructor({page, device, folder, isWanted, onProgress}) {
    Object.assign(this, {page, device, folder, isWanted, onProgress});
    this.htmlPath = `${folder}/pages.html`;
    this.path = `${folder}/pages.pdf`;
  }

  /** Waits for some work, and goes on only if it came in time and is still wanted. */
  async step(work) {
    const result = await pTimeout(work, STEP_TIMEOUT);
    if (!this.isWanted()) {
      throw new Error('The export was cancelled.');
    }
    return result;
  }

  call(...args) {
    return this.step(this.page.call(...args));
  }

  async layOut(options) {
    await this.call('beginPdf', options);
    let layout;
    do {
      layout = await this.call('layOutPdf');
      this.onProgress(SHARE_OF_LAYOUT * layout.progress);
    } while (!layout.pageCount);
    return layout;
  }

  async print(total) {
    const {page, device, htmlPath, path} = this;
    for (let printed = 0; printed < total;) {
      const {transfer, size, pageCount} = await this.call('takePdfBatch');
      await this.step(page.receiveFile(transfer, htmlPath));
      await this.step(device.printToPdf(htmlPath, path, size));
      if (pageCount === total) {
        return;
      }
      await this.call('joinPdf', await this.step(page.sendFile(path)));
      printed += pageCount;
      this.onProgress(
        SHARE_OF_LAYOUT + ((1 - SHARE_OF_LAYOUT) * printed) / total,
      );
    }
    await this.step(page.receiveFile(await this.call('takeJoinedPdf'), path));
  }

  /** Takes `{pageSize, title}`. Gives the PDF's `path`, and the names of what is `absent` from it. */
  async make(options) {
    try {
      await this.step(this.device.files.makeFolder(this.folder));
      const {pageCount, absent} = await this.layOut(options);
      await this.print(pageCount);
      return {path: this.path, absent};
    } finally {
      this.page.tell('endPdf');
    }
  }
}
