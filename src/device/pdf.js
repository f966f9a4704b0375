import {generatePDF} from 'react-native-html-to-pdf';
import {files} from './files';

/** Prints an HTML file of finished pages, edge to edge, on paper of a size in whole points. */
export async function printToPdf(htmlPath, pdfPath, {width, height}) {
  const {filePath} = await generatePDF({
    html: await files.readText(htmlPath),
    width,
    height,
    // Unless told, iOS pads each page, tints it beige and leaves shading out.
    padding: 0,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
  await files.move(filePath, pdfPath);
}
