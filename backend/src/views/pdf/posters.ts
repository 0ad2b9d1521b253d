import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import QrCode from 'qrcode';
import { PDF_COLORS, renderPdf } from './document';

const QR_SIZE = 340;
const QR_TOP = 320;

export interface Poster {
  heading: string;
  title: string;
  subtitle: string;
  qrText: string;
  instruction: string;
}

function drawQrCode(document: PDFKit.PDFDocument, text: string): void {
  // Level Q still reads with a quarter of the code soiled or torn.
  const { modules } = QrCode.create(text, { errorCorrectionLevel: 'Q' });
  document
    .save()
    .translate((document.page.width - QR_SIZE) / 2, QR_TOP)
    .scale(QR_SIZE / modules.size);
  modules.data.forEach((isDark, index) => {
    if (isDark) document.rect(index % modules.size, Math.floor(index / modules.size), 1, 1);
  });
  document.fill('black').restore();
}

function drawPoster(document: PDFKit.PDFDocument, poster: Poster): void {
  const { page } = document.addPage();
  const { left } = page.margins;
  const centered = { align: 'center', ellipsis: true, width: page.width - 2 * left } as const;

  document.rect(0, 0, page.width, 130).fill(PDF_COLORS.primary);
  document
    .font('bold')
    .fontSize(16)
    .fillColor(PDF_COLORS.onPrimary)
    .text('Crewstamp', left, 28, centered);
  document.fontSize(30).text(poster.heading, { ...centered, height: 50 });
  document
    .fontSize(28)
    .fillColor(PDF_COLORS.text)
    .text(poster.title, left, 160, { ...centered, height: 80 });
  document
    .font('regular')
    .fontSize(15)
    .fillColor(PDF_COLORS.muted)
    .text(poster.subtitle, { ...centered, height: 44 });
  drawQrCode(document, poster.qrText);
  document
    .fontSize(18)
    .fillColor(PDF_COLORS.text)
    .text(poster.instruction, left, QR_TOP + QR_SIZE + 44, { ...centered, height: 80 });
}

/** Renders one page per poster. */
export function renderPosters(posters: readonly Poster[]): Promise<Buffer> {
  return renderPdf(async (document) => {
    for (const poster of posters) {
      drawPoster(document, poster);
      await yieldToEventLoop();
    }
  });
}
