import { PDF_MARGIN } from './document';
import { drawHeading, drawParagraph, getContentWidth } from './layout';

interface PhotoPage {
  heading: string;
  caption: string;
  /** The path or the content of a JPEG or PNG file. */
  image: string | Buffer;
}

/** Adds a page that shows one photo, as large as fits below its heading and caption. */
export function addPhotoPage(
  document: PDFKit.PDFDocument,
  { heading, caption, image }: PhotoPage,
): void {
  const { page } = document.addPage();
  drawHeading(document, heading);
  drawParagraph(document, caption);
  document.image(image, PDF_MARGIN, document.y, {
    fit: [getContentWidth(document), page.maxY() - document.y],
    align: 'center',
  });
  document.y = page.maxY();
}
