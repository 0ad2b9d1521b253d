import type { Company, WorkReportFileQuery, WorkReportRow } from '@crewstamp/core/office';
import type { Language } from '@crewstamp/core';
import { getTranslator } from '../i18n';
import { toAmountCell, toHoursCell, type Cell } from '../spreadsheets/table';
import { writeCsv } from '../spreadsheets/writeCsv';
import { writeWorkbook } from '../spreadsheets/writeWorkbook';
import type { TaskContext } from '../tasks/taskContext';
import { buildWorkReport } from './buildWorkReport';

type Column = [title: string, getCell: (row: WorkReportRow) => Cell];

/** A task: writes the report as CSV or as a workbook, with one money column per currency. */
export async function writeWorkReport(
  context: TaskContext,
  {
    company,
    query,
    language,
  }: { company: Company; query: WorkReportFileQuery; language: Language },
): Promise<Uint8Array> {
  const t = getTranslator(language);
  const { items, total } = buildWorkReport(context, { company, query });
  const listMoneyColumns = (figure: 'billableValue' | 'expenses'): Column[] =>
    [...new Set([company.currency, ...total[figure].map(({ currency }) => currency).sort()])].map(
      (currency) => [
        t(`billing.report.${figure}`, { currency }),
        (row) =>
          toAmountCell(
            row[figure].find((money) => money.currency === currency)?.amountMinor ?? 0,
            currency,
          ),
      ],
    );

  const costColumns: Column[] = [
    [t('billing.report.approved'), (row) => toHoursCell(row.approvedMinutes)],
    [t('billing.report.unrated'), (row) => toHoursCell(row.unratedMinutes)],
    ...listMoneyColumns('billableValue'),
    ...listMoneyColumns('expenses'),
  ];
  const planColumns: Column[] = [
    [t('billing.report.planned'), (row) => toHoursCell(row.plannedMinutes)],
    [t('billing.report.difference'), (row) => toHoursCell(row.workedMinutes - row.plannedMinutes)],
  ];
  const columns: Column[] = [
    [t(`billing.groups.${query.groupBy}`), (row) => row.name ?? t('billing.report.noSite')],
    [t('billing.report.from'), () => ({ date: query.from })],
    [t('billing.report.to'), () => ({ date: query.to })],
    [t('billing.report.worked'), (row) => toHoursCell(row.workedMinutes)],
    ...(query.kind === 'costs' ? costColumns : planColumns),
  ];

  const table = {
    header: columns.map(([title]) => title),
    rows: items.map((row) => columns.map(([, getCell]) => getCell(row))),
  };
  if (query.format === 'csv') return writeCsv(table);
  return writeWorkbook([{ name: t(`billing.report.${query.kind}`), ...table }]);
}
