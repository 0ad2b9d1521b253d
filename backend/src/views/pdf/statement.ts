import { DAY_MS, getElapsedMs } from '@crewstamp/core';
import { formatStatementNumber, sumByCurrency } from '@crewstamp/core/office';
import type { PrintedStatement } from '../../services/billing/statementFiles';
import type { StatementText } from '../../services/billing/statementText';
import { PDF_COLORS, PDF_MARGIN } from './document';
import { drawJobReport } from './jobReport';
import {
  drawHeading,
  drawLabeledValues,
  drawParagraph,
  drawTitle,
  getContentWidth,
  renderBrandedPdf,
  reserveHeight,
} from './layout';
import { addPhotoPage } from './photoPage';
import { drawTable, type TableRow } from './table';

const TOTAL_WIDTH = 280;
const TOTAL_HEIGHT = 40;
const TOTAL_PADDING = 12;

type DrawSection = (
  document: PDFKit.PDFDocument,
  statement: PrintedStatement,
  text: StatementText,
) => void;

const drawLines: DrawSection = (
  document,
  { lines },
  { t, describeLine, formatDuration, formatMoney },
) => {
  const rows = lines.map((line) => ({
    cells: [
      describeLine(line),
      formatDuration(line.minutes),
      formatMoney(line.hourlyRateMinor, line.currency),
      formatMoney(line.amountMinor, line.currency),
    ],
  }));
  const subtotals = sumByCurrency(lines).map(({ amountMinor, currency }): TableRow => {
    const minutes = lines
      .filter((line) => line.currency === currency)
      .reduce((sum, line) => sum + line.minutes, 0);
    return {
      style: 'total',
      cells: [
        t('billing.subtotal'),
        formatDuration(minutes),
        '',
        formatMoney(amountMinor, currency),
      ],
    };
  });
  drawHeading(document, t('billing.work'));
  drawTable(
    document,
    [
      { title: t('billing.description'), flex: 3.2 },
      { title: t('billing.hours'), flex: 1.1, align: 'right' },
      { title: t('billing.rate'), flex: 1.1, align: 'right' },
      { title: t('billing.amount'), flex: 1.4, align: 'right' },
    ],
    [...rows, ...subtotals],
  );
};

const drawExpenses: DrawSection = (
  document,
  { expenses },
  { t, describeExpense, formatDate, formatMoney },
) => {
  const rows = expenses.map((expense, index) => ({
    cells: [
      String(index + 1),
      formatDate(expense.date),
      describeExpense(expense),
      formatMoney(expense.amountMinor, expense.currency),
    ],
  }));
  const subtotals = sumByCurrency(expenses).map(({ amountMinor, currency }): TableRow => ({
    style: 'total',
    cells: ['', '', t('billing.subtotal'), formatMoney(amountMinor, currency)],
  }));
  drawHeading(document, t('billing.expenses'));
  drawTable(
    document,
    [
      { title: t('billing.expenseNumber'), flex: 0.5 },
      { title: t('billing.date'), flex: 1.2 },
      { title: t('billing.description'), flex: 3.7 },
      { title: t('billing.amount'), flex: 1.4, align: 'right' },
    ],
    [...rows, ...subtotals],
  );
};

const drawTotals: DrawSection = (document, { totals, settings }, { t, formatMoney }) => {
  const left = PDF_MARGIN + getContentWidth(document) - TOTAL_WIDTH;
  const width = TOTAL_WIDTH - 2 * TOTAL_PADDING;
  for (const { amountMinor, currency } of totals) {
    reserveHeight(document, TOTAL_HEIGHT);
    const top = document.y;
    document.roundedRect(left, top, TOTAL_WIDTH, TOTAL_HEIGHT, 6).fill(PDF_COLORS.tint);
    document.font('regular').fontSize(10).fillColor(PDF_COLORS.text);
    document.text(
      t(amountMinor < 0 ? 'billing.credit' : 'billing.total'),
      left + TOTAL_PADDING,
      top + 14,
      { width },
    );
    document.font('bold').fontSize(16).fillColor(PDF_COLORS.primary);
    document.text(formatMoney(amountMinor, currency), left + TOTAL_PADDING, top + 9, {
      width,
      align: 'right',
    });
    document.y = top + TOTAL_HEIGHT + 6;
  }
  document.y += 12;
  if (settings.paymentNote) drawParagraph(document, settings.paymentNote);
};

function formatTimes({ localStart, localEnd }: PrintedStatement['entries'][number]): string {
  const dayCount = getElapsedMs(localStart.slice(0, 10), localEnd.slice(0, 10)) / DAY_MS;
  return `${localStart.slice(11)} – ${localEnd.slice(11)}${dayCount > 0 ? ` +${dayCount}` : ''}`;
}

const drawEntries: DrawSection = (document, { entries }, { t, formatDate, formatDuration }) => {
  const rows = entries.map((entry) => ({
    cells: [
      formatDate(entry.localStart.slice(0, 10)),
      entry.userName,
      entry.kind === 'Worked'
        ? entry.siteName
        : `${entry.siteName}\n${t(`billing.entryKinds.${entry.kind}`)}`,
      formatTimes(entry),
      (entry.kind === 'Changed' && entry.minutes > 0 ? '+' : '') + formatDuration(entry.minutes),
    ],
  }));
  drawHeading(document.addPage(), t('billing.timeDetails'));
  drawTable(
    document,
    [
      { title: t('billing.date'), flex: 1 },
      { title: t('billing.groups.person'), flex: 1.6 },
      { title: t('billing.groups.site'), flex: 2.3 },
      { title: t('billing.times'), flex: 1.3 },
      { title: t('billing.hours'), flex: 1.1, align: 'right' },
    ],
    rows,
  );
};

const drawReceipts: DrawSection = (
  document,
  { expenses, receipts },
  { t, describeExpense, formatDate, formatMoney },
) => {
  expenses.forEach((expense, index) => {
    const heading = t('billing.receipt', { number: index + 1 });
    const caption = [
      describeExpense(expense),
      formatDate(expense.date),
      formatMoney(expense.amountMinor, expense.currency),
    ].join(' · ');
    for (const { filePath } of receipts.filter(({ expenseId }) => expenseId === expense.id)) {
      addPhotoPage(document, { heading, caption, image: filePath });
    }
  });
};

export function renderStatement(statement: PrintedStatement, text: StatementText): Promise<Buffer> {
  const { t, formatDate, formatDateRange } = text;
  const { companyName, clientName, createdAt } = statement;
  const number = formatStatementNumber(statement.number);
  const frame = {
    companyName,
    createdAt,
    title: t('billing.statement'),
    reference: `${number} · ${clientName}`,
  };

  return renderBrandedPdf(frame, (document) => {
    drawTitle(
      document,
      clientName,
      t('billing.period', { dates: formatDateRange(statement.firstDate, statement.lastDate) }),
    );
    drawLabeledValues(document, [
      { label: t('billing.number'), value: number },
      { label: t('billing.issueDate'), value: formatDate(statement.issueDate) },
      { label: t('billing.dueDate'), value: formatDate(statement.dueDate) },
    ]);
    if (statement.lines.length > 0) drawLines(document, statement, text);
    if (statement.expenses.length > 0) drawExpenses(document, statement, text);
    drawTotals(document, statement, text);
    if (statement.entries.length > 0) drawEntries(document, statement, text);
    drawReceipts(document, statement, text);
    for (const report of statement.jobReports) drawJobReport(document.addPage(), report);
  });
}
