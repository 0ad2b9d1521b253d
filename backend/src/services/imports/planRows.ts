import { isDeepStrictEqual } from 'node:util';
import { validateInput, type FieldErrors } from '@crewstamp/core';
import type { ImportField, ImportPreviewRow, ImportReport } from '@crewstamp/core/office';
import { ApiError } from '../errors';
import type { TaskContext } from '../tasks/taskContext';
import { ImportError, type ImportIssue } from './errors';
import type { Change, Importer, ImportInput, ImportWrites } from './importers/importer';
import { createRecordMatcher } from './matchRecord';
import { isErrorValue } from './reading/errorCells';
import type { Table, TableRow } from './reading/readTable';
import type { ImportRecord } from './recordIndex';
import { addIssues, createReport } from './report';

const PREVIEW_ROW_COUNT = 8;

interface PlannedRows {
  report: ImportReport;
  /** Absent when the file has errors or changes nothing. */
  encodeWrites?(): ImportWrites;
}

function convertFieldErrors(fields: FieldErrors): ImportIssue[] {
  // The fields of an importer's schema are import fields.
  return Object.entries(fields).map(([field, error]) => ({
    ...error,
    field: field as ImportField,
  }));
}

/** Converts a refusal by a parser or a service. Rethrows any other error. */
function convertError(error: unknown): ImportIssue[] {
  if (error instanceof ImportError) return [error.issue];
  if (error instanceof ApiError) {
    const { code, fields } = error;
    if (fields) return convertFieldErrors(fields);
    if (code === 'Forbidden' || code === 'InvalidTransition') return [{ code }];
  }
  throw error;
}

function checkTable({ columns, rows }: Table, requiredColumns: ImportField[][]): ImportIssue[] {
  if (rows.length === 0) return [{ code: 'NoRows' }];
  const fields = columns.flatMap(({ field }) => field ?? []);
  const repeatedFields = new Set(fields.filter((field, index) => fields.indexOf(field) < index));
  const missingGroups = requiredColumns.filter(
    (group) => !group.some((field) => fields.includes(field)),
  );
  return [
    ...missingGroups.map(([field]): ImportIssue => ({ code: 'MissingColumn', field })),
    ...[...repeatedFields].map((field): ImportIssue => ({ code: 'DuplicateColumn', field })),
  ];
}

function parseRow<Input extends ImportInput>(
  { parsers, schema }: Pick<Importer<Input, ImportRecord>, 'parsers' | 'schema'>,
  { values, hasExtraCells }: TableRow,
): { input?: Input; issues: ImportIssue[] } {
  if (hasExtraCells) return { issues: [{ code: 'ExtraCells' }] };
  const errorFields = (Object.keys(values) as ImportField[]).filter((field) =>
    isErrorValue(values[field] ?? ''),
  );
  if (errorFields.length > 0)
    return { issues: errorFields.map((field) => ({ code: 'FormulaError', field })) };

  const parsedValues: Record<string, unknown> = { ...values };
  const issuesByField = new Map<ImportField | undefined, ImportIssue>();
  for (const field of Object.keys(parsers) as ImportField[]) {
    try {
      const value = parsers[field]?.(values);
      if (value !== undefined) parsedValues[field] = value;
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      issuesByField.set(field, { field, ...error.issue });
    }
  }

  const result = validateInput(schema, parsedValues);
  const schemaIssues = result.isValid ? [] : convertFieldErrors(result.fields);
  const issues = [
    ...issuesByField.values(),
    ...schemaIssues.filter(({ field }) => !issuesByField.has(field)),
  ];
  if (result.isValid && issues.length === 0) return { input: result.value, issues };
  // Two parsers can fail on one cell, as those of lat and lng do on the coordinates.
  return { issues: [...new Map(issues.map((issue) => [issue.field, issue])).values()] };
}

function getAction<Item>({ before, after }: Change<Item>): ImportPreviewRow['action'] {
  if (!before) return 'Create';
  return isDeepStrictEqual(before, after) ? 'Keep' : 'Update';
}

/** Validates every row and decides whether it creates or updates a record. Writes nothing. */
export function planRows<Input extends ImportInput, Item extends ImportRecord>(
  importer: Importer<Input, Item>,
  table: Table,
  reportProgress: TaskContext['reportProgress'],
): PlannedRows {
  const report = createReport(table);
  addIssues(report, checkTable(table, importer.requiredColumns));
  if (report.errorCount > 0) return { report };

  const matchRecord = createRecordMatcher(importer);
  const changes: Change<Item>[] = [];

  function planChange(rowNumber: number, input: Input): void {
    const before = matchRecord(rowNumber, input);
    const change = { rowNumber, before, after: importer.buildRecord(before, input) };
    const action = getAction(change);
    report[before ? 'updated' : 'created'] += 1;
    if (action === 'Keep') report.unchanged += 1;
    else changes.push(change);
    if (report.preview.length < PREVIEW_ROW_COUNT) {
      report.preview.push({ row: rowNumber, action, ...importer.describeRecord(change.after) });
    }
  }

  for (const [index, row] of table.rows.entries()) {
    const { input, issues } = parseRow(importer, row);
    try {
      if (input) planChange(row.rowNumber, input);
    } catch (error) {
      issues.push(...convertError(error));
    }
    addIssues(report, issues, row);
    reportProgress(index + 1, table.rows.length);
  }

  addIssues(report, importer.checkChanges?.(changes) ?? []);
  if (report.errorCount > 0 || changes.length === 0) return { report };
  return { report, encodeWrites: () => importer.encodeChanges(changes) };
}
