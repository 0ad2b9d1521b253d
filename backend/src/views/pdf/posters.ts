import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import QrCode from 'qrcode';
import { PDF_COLORS, renderPdf } from './document';

const QR_SIZE = 340;
const QR_TOP = 310;
const BANNER_HEIGHT = 130;
const MAX_TITLE_HEIGHT = 80;
const MAX_SUBTITLE_HEIGHT = 44;

export interface Poster {
  heading: string;
  title: string;
  subtitle: string;
  qrText: string;
  /** Printed below the QR code, for typing it instead. */
  code?: string;
  instruction: string;
  footnote?: string;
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

  document.rect(0, 0, page.width, BANNER_HEIGHT).fill(PDF_COLORS.primary);
  document.font('bold').fontSize(16).fillColor(PDF_COLORS.onPrimary);
  document.text('Crewstamp', left, 32, centered);
  document.fontSize(30).text(poster.heading, { ...centered, height: 50 });

  document.fontSize(28).fillColor(PDF_COLORS.text);
  const titleHeight = Math.min(document.heightOfString(poster.title, centered), MAX_TITLE_HEIGHT);
  const titleTop = (BANNER_HEIGHT + QR_TOP - titleHeight - MAX_SUBTITLE_HEIGHT) / 2;
  document.text(poster.title, left, titleTop, { ...centered, height: MAX_TITLE_HEIGHT });
  document.font('regular').fontSize(15).fillColor(PDF_COLORS.muted);
  document.text(poster.subtitle, { ...centered, height: MAX_SUBTITLE_HEIGHT });

  drawQrCode(document, poster.qrText);

  document.y = QR_TOP + QR_SIZE + 32;
  document.fillColor(PDF_COLORS.text);
  if (poster.code) {
    document.font('bold').fontSize(30);
    document.text(poster.code, { ...centered, characterSpacing: 5 });
  }
  document.font('regular').fontSize(18);
  document.text(poster.instruction, { ...centered, height: 76 });
  if (poster.footnote) {
    document.moveDown(0.5).fontSize(11).fillColor(PDF_COLORS.muted);
    document.text(poster.footnote, { ...centered, height: 62 });
  }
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
