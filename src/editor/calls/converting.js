export const convertingCalls = session => ({
  /** The names of what the open .doc has and its .docx copy lacks. */
  listLeftOut: () => session.file.leftOut,

  /** A transfer of that copy. */
  exportConverted: () => session.transfers.hold(session.file.converted),
});
