import {
  PHOTO_STAGES,
  SIGNATURE_HEIGHT,
  SIGNATURE_STROKE_WIDTH,
  SIGNATURE_WIDTH,
  toSignaturePath,
  type PhotoStage,
} from '@crewstamp/core';
import { listReceivedPhotoIds, type JobReport, type OfficeSignOff } from '@crewstamp/core/office';
import type { Translate } from '../../services/i18n';
import { PDF_COLORS, PDF_MARGIN } from './document';
import {
  drawHeading,
  drawLabeledValues,
  drawParagraph,
  drawTitle,
  getContentWidth,
  renderBrandedPdf,
  reserveHeight,
} from './layout';
import { drawTable } from './table';

const HEADING_HEIGHT = 34;
const PHOTOS_PER_ROW = 2;
const PHOTO_HEIGHT = 184;
const PHOTO_GAP = 10;
const SIGNATURE_SCALE = 0.22;
const SIGNATURE_CAPTION_HEIGHT = 60;

export interface JobReportView {
  report: JobReport;
  translate: Translate;
  formatDateTime(instant: string): string;
  getPhotoPath(photoId: string): string;
}

function drawChecklist(document: PDFKit.PDFDocument, { report, translate }: JobReportView): void {
  if (report.checklist.length === 0) return;
  drawHeading(document, translate('jobReport.checklist'));
  drawTable(
    document,
    [
      { title: translate('jobReport.task'), flex: 4 },
      { title: translate('jobReport.status'), flex: 1, align: 'right' },
    ],
    report.checklist.map(({ text, isDone }) => ({
      cells: [text, translate(isDone ? 'jobReport.done' : 'jobReport.notDone')],
      style: isDone ? 'body' : 'total',
    })),
  );
}

function drawNotes(document: PDFKit.PDFDocument, { report, translate }: JobReportView): void {
  const signOffs = report.signOffs.filter(({ notes }) => notes !== '');
  if (signOffs.length === 0) return;
  drawHeading(document, translate('jobReport.notes'));
  for (const { userName, notes } of signOffs) drawParagraph(document, `${userName}: ${notes}`);
}

function drawCustomer(
  document: PDFKit.PDFDocument,
  { translate, formatDateTime }: JobReportView,
  { signature, customerName, userName, at }: OfficeSignOff,
): void {
  const height = SIGNATURE_HEIGHT * SIGNATURE_SCALE;
  reserveHeight(document, HEADING_HEIGHT + height + SIGNATURE_CAPTION_HEIGHT);
  drawHeading(document, translate('jobReport.signature'));
  if (signature.length === 0) {
    drawParagraph(document, translate('jobReport.unsigned'));
  } else {
    document.save().translate(PDF_MARGIN, document.y).scale(SIGNATURE_SCALE);
    document.roundedRect(0, 0, SIGNATURE_WIDTH, SIGNATURE_HEIGHT, 24).fill(PDF_COLORS.tint);
    document.lineWidth(SIGNATURE_STROKE_WIDTH).lineCap('round').lineJoin('round');
    document.path(toSignaturePath(signature)).stroke(PDF_COLORS.text).restore();
    document.y += height + 8;
  }
  drawLabeledValues(document, [
    { label: translate('jobReport.customer'), value: customerName },
    { label: translate('jobReport.completedAt'), value: formatDateTime(at) },
    { label: translate('jobReport.recordedBy'), value: userName },
  ]);
}

function drawPhotos(
  document: PDFKit.PDFDocument,
  { report, translate, getPhotoPath }: JobReportView,
  stage: PhotoStage,
): void {
  const photoIds = listReceivedPhotoIds(report, stage);
  if (photoIds.length === 0) return;
  reserveHeight(document, HEADING_HEIGHT + PHOTO_HEIGHT);
  drawHeading(document, translate(`jobReport.photos.${stage}`));

  const columnWidth = (getContentWidth(document) + PHOTO_GAP) / PHOTOS_PER_ROW;
  for (let startIndex = 0; startIndex < photoIds.length; startIndex += PHOTOS_PER_ROW) {
    reserveHeight(document, PHOTO_HEIGHT);
    const top = document.y;
    photoIds.slice(startIndex, startIndex + PHOTOS_PER_ROW).forEach((id, columnIndex) => {
      document.image(getPhotoPath(id), PDF_MARGIN + columnIndex * columnWidth, top, {
        fit: [columnWidth - PHOTO_GAP, PHOTO_HEIGHT],
      });
    });
    document.y = top + PHOTO_HEIGHT + PHOTO_GAP;
  }
}

/** Draws the report at the cursor. */
export function drawJobReport(document: PDFKit.PDFDocument, view: JobReportView): void {
  const { report, translate, formatDateTime } = view;
  drawTitle(document, report.title, `${report.siteName} · ${report.siteAddress}`);
  drawLabeledValues(document, [
    { label: translate('jobReport.client'), value: report.clientName },
    { label: translate('jobReport.scheduled'), value: formatDateTime(report.startAt) },
    { label: translate('jobReport.crew'), value: report.crewNames.join(', ') },
  ]);
  drawChecklist(document, view);
  drawNotes(document, view);

  const customerSignOffs = report.signOffs.filter(({ customerName }) => customerName !== '');
  for (const signOff of customerSignOffs) drawCustomer(document, view, signOff);
  if (customerSignOffs.length === 0) {
    drawHeading(document, translate('jobReport.signature'));
    drawParagraph(document, translate('jobReport.unsigned'));
  }

  for (const stage of PHOTO_STAGES) drawPhotos(document, view, stage);
  if (report.signOffs.some(({ missingPhotoIds }) => missingPhotoIds.length > 0))
    drawParagraph(document, translate('jobReport.photosMissing'));
}

export function renderJobReport(
  view: JobReportView,
  frame: { companyName: string; createdAt: string },
): Promise<Buffer> {
  const title = view.translate('jobReport.title');
  return renderBrandedPdf(
    { ...frame, title, reference: `${title} · ${view.report.title}` },
    (document) => drawJobReport(document, view),
  );
}
