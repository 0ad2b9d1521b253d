import {
  DAY_MS,
  getElapsedMs,
  isEntrySubmitted,
  type Correction,
  type EntryTimes,
  type Language,
} from '@crewstamp/core';
import { formatHoursAndMinutes, getLocalDate, getUtcOffsetMinutes } from '@crewstamp/core/office';
import type { Translate } from '../../services/i18n';
import type {
  MonthlyTimesheet,
  TimesheetEntry,
} from '../../services/monthlyTimesheets/readMonthlyTimesheet';
import { createDateFormat } from './dateFormat';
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
import { drawTable, type TableRow } from './table';

const SIGNATURE_BLOCK_HEIGHT = 120;
const SIGNATURE_HEIGHT = 40;
const SIGNATURE_GAP = 32;

interface RenderOptions {
  t: Translate;
  language: Language;
  createdAt: string;
}

interface View extends MonthlyTimesheet, RenderOptions {
  formatMonth(month: string): string;
  formatDate(date: string): string;
  formatTime(instant: string): string;
  formatDateTime(instant: string): string;
}

function createView(timesheet: MonthlyTimesheet, options: RenderOptions): View {
  const { timeZone } = timesheet;
  const createFormat = (style: Intl.DateTimeFormatOptions): View['formatDate'] =>
    createDateFormat(options.language, style);
  return {
    ...timesheet,
    ...options,
    formatMonth: createFormat({ year: 'numeric', month: 'long', timeZone: 'UTC' }),
    formatDate: createFormat({ weekday: 'short', month: 'short', day: 'numeric', timeZone: 'UTC' }),
    formatTime: createFormat({ timeStyle: 'short', timeZone }),
    formatDateTime: createFormat({ dateStyle: 'medium', timeStyle: 'short', timeZone }),
  };
}

function formatTotal(
  entries: readonly TimesheetEntry[],
  field: 'minutes' | 'breakMinutes',
): string {
  return formatHoursAndMinutes(entries.reduce((sum, entry) => sum + entry[field], 0));
}

function formatEnd({ formatTime, timeZone }: View, { startAt, endAt }: EntryTimes): string {
  if (endAt === null) return '…';
  const dayCount =
    getElapsedMs(getLocalDate(startAt, timeZone), getLocalDate(endAt, timeZone)) / DAY_MS;
  return dayCount > 0 ? `${formatTime(endAt)} +${dayCount}` : formatTime(endAt);
}

function getSiteName({ t, siteNamesById }: View, { siteId }: EntryTimes): string {
  return siteNamesById.get(siteId) ?? t('timesheet.noSite');
}

function describeEntry(view: View, entry: TimesheetEntry): string {
  const { t, timeZone } = view;
  const { startAt, endAt } = entry;
  const hasClockChange =
    getUtcOffsetMinutes(startAt, timeZone) !== getUtcOffsetMinutes(endAt ?? startAt, timeZone);
  const remarks = [
    entry.correction && t('timesheet.remarks.corrected'),
    endAt === null && t('timesheet.remarks.open'),
    entry.status === 'NeedsReview' && t('timesheet.remarks.needsReview'),
    hasClockChange && t('timesheet.remarks.clockChange'),
  ].filter(Boolean);
  const siteName = getSiteName(view, entry);
  return remarks.length > 0 ? `${siteName} (${remarks.join(', ')})` : siteName;
}

function buildDayRows(view: View, { date, entries }: MonthlyTimesheet['days'][number]): TableRow[] {
  return entries.map((entry, index) => ({
    continuationLabel: view.formatDate(date),
    cells: [
      index === 0 ? view.formatDate(date) : '',
      describeEntry(view, entry),
      view.formatTime(entry.startAt),
      formatEnd(view, entry),
      entry.breakMinutes > 0 ? formatTotal([entry], 'breakMinutes') : '',
      formatTotal([entry], 'minutes'),
      index === entries.length - 1 ? formatTotal(entries, 'minutes') : '',
    ],
  }));
}

function drawDays(document: PDFKit.PDFDocument, view: View): void {
  const { t, days } = view;
  const entries = days.flatMap((day) => day.entries);
  const unapprovedEntries = entries.filter(({ status }) => !isEntrySubmitted(status));
  const workedTotal = formatTotal(entries, 'minutes');
  const breakTotal = formatTotal(entries, 'breakMinutes');
  drawLabeledValues(document, [
    { label: t('timesheet.hoursWorked'), value: workedTotal },
    { label: t('timesheet.breaks'), value: breakTotal },
    {
      label: t('timesheet.daysWorked'),
      value: String(days.length),
    },
    { label: t('timesheet.unapprovedHours'), value: formatTotal(unapprovedEntries, 'minutes') },
  ]);
  drawTable(
    document,
    [
      { title: t('timesheet.columns.date'), flex: 74 },
      { title: t('timesheet.columns.site'), flex: 137 },
      { title: t('timesheet.columns.start'), flex: 55 },
      { title: t('timesheet.columns.end'), flex: 68 },
      { title: t('timesheet.columns.break'), flex: 52, align: 'right' },
      { title: t('timesheet.columns.worked'), flex: 61, align: 'right' },
      { title: t('timesheet.columns.dayTotal'), flex: 53, align: 'right' },
    ],
    [
      ...days.flatMap((day) => buildDayRows(view, day)),
      { cells: [t('timesheet.total'), '', '', '', breakTotal, '', workedTotal], style: 'total' },
    ],
  );
}

function describeTimes(view: View, label: string, times: EntryTimes | null): string[] {
  if (!times) return [];
  const date = view.formatDate(getLocalDate(times.startAt, view.timeZone));
  const interval = `${view.formatTime(times.startAt)} – ${formatEnd(view, times)}`;
  return [`${label}: ${date}, ${interval}, ${getSiteName(view, times)}`];
}

function buildCorrectionRow(view: View, correction: Correction): TableRow {
  const { kind, before, after, reason, actorName, at } = correction;
  const lines = [
    ...(after ? describeTimes(view, view.t('timesheet.before'), before) : []),
    ...describeTimes(view, view.t(`timesheet.correctionKinds.${kind}`), after ?? before),
  ];
  return { cells: [lines.join('\n'), reason, `${actorName}\n${view.formatDateTime(at)}`] };
}

function drawCorrections(document: PDFKit.PDFDocument, view: View): void {
  const { t, corrections } = view;
  drawHeading(document, t('timesheet.corrections'));
  drawTable(
    document,
    [
      { title: t('timesheet.columns.change'), flex: 2.5 },
      { title: t('timesheet.columns.reason'), flex: 1.2 },
      { title: t('timesheet.columns.changedBy'), flex: 1 },
    ],
    corrections.map((correction) => buildCorrectionRow(view, correction)),
  );
}

function drawSignatures(document: PDFKit.PDFDocument, view: View): void {
  const { t, person, company, timeZone } = view;
  reserveHeight(document, SIGNATURE_BLOCK_HEIGHT);
  drawParagraph(
    document,
    t('timesheet.explanation', {
      timeZone: timeZone.replaceAll('_', ' '),
      createdAt: view.formatDateTime(view.createdAt),
    }),
  );
  const top = document.y + SIGNATURE_HEIGHT;
  const width = (getContentWidth(document) - SIGNATURE_GAP) / 2;
  const labels = [
    t('timesheet.workerSignature', { name: person.displayName }),
    t('timesheet.companySignature', { name: company.name }),
  ];
  labels.forEach((label, index) => {
    const left = PDF_MARGIN + index * (width + SIGNATURE_GAP);
    document.rect(left, top, width, 0.75).fill(PDF_COLORS.muted);
    document.fontSize(8.5).text(label, left, top + 5, { width, height: 26, ellipsis: true });
  });
}

export function renderMonthlyTimesheetPdf(
  timesheet: MonthlyTimesheet,
  options: RenderOptions,
): Promise<Buffer> {
  const view = createView(timesheet, options);
  const { t, person, company, createdAt } = view;
  const title = t('timesheet.title');
  const month = view.formatMonth(view.month);
  const payrollNumber =
    person.payrollNumber && t('timesheet.payrollNumber', { number: person.payrollNumber });
  const reference = [title, month, person.displayName].join(' · ');

  return renderBrandedPdf(
    { companyName: company.name, title, reference, createdAt },
    (document) => {
      drawTitle(
        document,
        person.displayName,
        [month, person.firm, payrollNumber].filter(Boolean).join(' · '),
      );
      drawDays(document, view);
      if (view.corrections.length > 0) drawCorrections(document, view);
      drawSignatures(document, view);
    },
  );
}
