import type { ImportReport } from '@crewstamp/core/office';
import { describeIssue, truncateCell, type ImportIssue } from './errors';
import type { Table, TableRow } from './reading/readTable';

const MAX_LISTED_ERRORS = 100;

/** `table` is absent when the file could not be read. */
export function createReport(table?: Table): ImportReport {
  return {
    created: 0,
    updated: 0,
    unchanged: 0,
    errors: [],
    errorCount: 0,
    preview: [],
    columns: table?.columns ?? [],
    sheet: table?.sheet ?? null,
    sheetNames: table?.sheetNames ?? [],
  };
}

function locateIssue(
  { columns }: ImportReport,
  issue: ImportIssue,
  { rowNumber, values }: TableRow,
): ImportIssue {
  const value = issue.field && values[issue.field];
  return {
    ...issue,
    row: rowNumber,
    column: columns.find(({ field }) => field === issue.field)?.header,
    value: value && truncateCell(value),
  };
}

/** Counts `issues` and lists the first ones, with their cell when they belong to `row`. */
export function addIssues(
  report: ImportReport,
  issues: readonly ImportIssue[],
  row?: TableRow,
): void {
  report.errorCount += issues.length;
  for (const issue of issues.slice(0, MAX_LISTED_ERRORS - report.errors.length)) {
    report.errors.push(describeIssue(row ? locateIssue(report, issue, row) : issue));
  }
}
