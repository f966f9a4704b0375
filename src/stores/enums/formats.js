export const FORMATS = {
  docx: {
    label: 'Word document',
    mimeType:
      'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  },
  doc: {label: 'Word 97–2003', mimeType: 'application/msword'},
  txt: {label: 'Plain text', mimeType: 'text/plain'},
  md: {label: 'Markdown', mimeType: 'text/markdown'},
};
