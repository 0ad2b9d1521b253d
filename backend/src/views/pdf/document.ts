import { buffer } from 'node:stream/consumers';
import { FONT_FILES } from '../../resources';

export const PDF_MARGIN = 48;

export const PDF_COLORS = {
  primary: '#0072AE',
  onPrimary: '#FFFFFF',
  text: '#181C20',
  muted: '#46505A',
  tint: '#EAF2FB',
  rule: '#D5DCE4',
};

/** Renders an A4 document without pages, in which `draw` can use the fonts `regular` and `bold`. */
export async function renderPdf(
  draw: (document: PDFKit.PDFDocument) => void | Promise<void>,
  options: PDFKit.PDFDocumentOptions = { margin: PDF_MARGIN },
): Promise<Buffer> {
  // Imported on first use, because it adds to the start-up time and memory of every command.
  const { default: PdfDocument } = await import('pdfkit');
  const document = new PdfDocument({
    size: 'A4',
    autoFirstPage: false,
    font: FONT_FILES.regular,
    ...options,
  });
  document.registerFont('regular', FONT_FILES.regular).registerFont('bold', FONT_FILES.bold);
  await draw(document);
  document.end();
  return buffer(document);
}
