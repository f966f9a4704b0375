export function printingCalls(session) {
  const {transfers} = session;
  let job = null;
  let joined = null;

  function endPdf() {
    job?.end();
    job = joined = null;
  }

  return {
    /** Starts an export of the document as it is now. Takes `{pageSize, title}`. */
    async beginPdf(options) {
      endPdf();
      const {file, view} = session;
      const {doc} = view.state;
      const {PdfJob} = await import('../print/pdf_job');
      job = await PdfJob.begin(file, doc, options);
    },

    layOutPdf: () => job.layOut(),

    /** The next pages to print, with a `transfer` of their HTML. */
    async takePdfBatch() {
      const {html, ...batch} = await job.takeBatch();
      return {
        ...batch,
        transfer: transfers.hold(new TextEncoder().encode(html)),
      };
    },

    /** Takes a transfer of a printed batch, to follow those before it. */
    async joinPdf(transfer) {
      const bytes = transfers.take(transfer);
      const {JoinedPdf} = await import('../../formats/print/joined_pdf');
      joined ??= await JoinedPdf.create(job.title);
      await joined.add(bytes);
    },

    takeJoinedPdf: async () => transfers.hold(await joined.bytes()),

    endPdf,
  };
}
