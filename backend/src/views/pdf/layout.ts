import { PDF_COLORS, PDF_MARGIN, renderPdf } from './document';

const HEADER_HEIGHT = 76;
const MARGINS = { top: HEADER_HEIGHT + 28, bottom: 64, left: PDF_MARGIN, right: PDF_MARGIN };
const COLUMN_GAP = 16;
/** A heading moves to the next page unless this much fits, so that it never ends a page. */
const MIN_SECTION_HEIGHT = 120;

interface PageFrame {
  companyName: string;
  /** The kind of document, such as "Statement". */
  title: string;
  /** Identifies the document in the footer of every page. */
  reference: string;
  /** Stored in the file. The same instant and content give the same bytes. */
  createdAt: string;
}

interface LabeledValue {
  label: string;
  value: string;
}

export function getContentWidth({ page }: PDFKit.PDFDocument): number {
  return page.width - 2 * PDF_MARGIN;
}

/** Adds a page unless `height` fits below the cursor. Returns true if it added one. */
export function reserveHeight(document: PDFKit.PDFDocument, height: number): boolean {
  if (document.y + height <= document.page.maxY()) return false;
  document.addPage();
  return true;
}

function drawHeader(document: PDFKit.PDFDocument, { companyName, title }: PageFrame): void {
  const width = getContentWidth(document);
  document.rect(0, 0, document.page.width, HEADER_HEIGHT).fill(PDF_COLORS.primary);
  document.font('regular').fontSize(16).fillColor(PDF_COLORS.onPrimary);
  const nameWidth = width - document.widthOfString(title) - COLUMN_GAP;
  document.text(title, PDF_MARGIN, 30, { width, align: 'right' });
  document
    .font('bold')
    .text(companyName, PDF_MARGIN, 30, { width: nameWidth, height: 24, ellipsis: true });
}

function drawFooter(document: PDFKit.PDFDocument, reference: string, pageLabel: string): void {
  const width = getContentWidth(document);
  const top = document.page.height - PDF_MARGIN;
  document.rect(PDF_MARGIN, top, width, 0.5).fill(PDF_COLORS.rule);
  document.font('regular').fontSize(8).fillColor(PDF_COLORS.muted);
  // Without a height, text below the bottom margin would add a page.
  const line = { height: 12, ellipsis: true };
  document.text(reference, PDF_MARGIN, top + 8, { ...line, width: width - 60 });
  document.text(pageLabel, PDF_MARGIN, top + 8, { ...line, width, align: 'right' });
}

/** Renders a document whose pages have a branded header and a numbered footer. `draw` starts on page 1. */
export function renderBrandedPdf(
  frame: PageFrame,
  draw: (document: PDFKit.PDFDocument) => void | Promise<void>,
): Promise<Buffer> {
  return renderPdf(
    async (document) => {
      await draw(document.addPage());
      const { count: pageCount } = document.bufferedPageRange();
      for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
        document.switchToPage(pageIndex);
        drawHeader(document, frame);
        drawFooter(document, frame.reference, `${pageIndex + 1} / ${pageCount}`);
      }
    },
    {
      margins: MARGINS,
      bufferPages: true,
      info: {
        Title: frame.reference,
        Author: frame.companyName,
        Creator: 'Crewstamp',
        CreationDate: new Date(frame.createdAt),
      },
    },
  );
}

export function drawTitle(document: PDFKit.PDFDocument, title: string, subtitle: string): void {
  document.font('bold').fontSize(22).fillColor(PDF_COLORS.text).text(title, PDF_MARGIN);
  document.font('regular').fontSize(11).fillColor(PDF_COLORS.muted).text(subtitle);
  document.y += 16;
}

export function drawHeading(document: PDFKit.PDFDocument, text: string): void {
  if (!reserveHeight(document, MIN_SECTION_HEIGHT)) document.y += 8;
  document.font('bold').fontSize(13).fillColor(PDF_COLORS.primary).text(text, PDF_MARGIN);
  document.y += 6;
}

export function drawParagraph(document: PDFKit.PDFDocument, text: string): void {
  document.font('regular').fontSize(9.5).fillColor(PDF_COLORS.muted).text(text, PDF_MARGIN);
  document.y += 8;
}

/** Draws up to four values side by side, each below its label. */
export function drawLabeledValues(
  document: PDFKit.PDFDocument,
  items: readonly LabeledValue[],
): void {
  const columnWidth = getContentWidth(document) / items.length;
  const options = { width: columnWidth - COLUMN_GAP };
  const labelHeight = 13;
  document.font('bold').fontSize(11);
  const height =
    labelHeight + Math.max(...items.map(({ value }) => document.heightOfString(value, options)));
  reserveHeight(document, height);

  const top = document.y;
  items.forEach(({ label, value }, index) => {
    const left = PDF_MARGIN + index * columnWidth;
    document.font('regular').fontSize(8.5).fillColor(PDF_COLORS.muted);
    document.text(label, left, top, { ...options, height: labelHeight, ellipsis: true });
    document.font('bold').fontSize(11).fillColor(PDF_COLORS.text);
    document.text(value, left, top + labelHeight, options);
  });
  document.x = PDF_MARGIN;
  document.y = top + height + 14;
}
