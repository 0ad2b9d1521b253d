import { FIELD_ERROR_MESSAGES } from '@crewstamp/core';
import {
  IMPORT_ERROR_MESSAGES,
  type ImportErrorCode,
  type ImportErrorDetails,
} from '@crewstamp/core/office';

const MAX_QUOTED_LENGTH = 80;
const MESSAGES = { ...FIELD_ERROR_MESSAGES, ...IMPORT_ERROR_MESSAGES };

export type ImportIssue = Omit<ImportErrorDetails, 'message'>;

/** A fault in the file or in one of its cells. It becomes an entry in the report's `errors`. */
export class ImportError extends Error {
  readonly issue: ImportIssue;

  constructor(code: ImportErrorCode, details: Omit<ImportIssue, 'code'> = {}) {
    super(code);
    this.issue = { code, ...details };
  }
}

/** Shortens a cell that the report quotes. */
export function truncateCell(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

function describeSubject({ row, column, field, value }: ImportIssue): string {
  if (row === undefined) return field ?? 'The file';
  if (field === undefined) return `Row ${row}`;
  const location = column ? `Row ${row}, column "${column}"` : `Row ${row}`;
  return `${location}: ${value ? `"${value}"` : field}`;
}

export function describeIssue(issue: ImportIssue): ImportErrorDetails {
  const predicate = MESSAGES[issue.code]
    .replace('{limit}', issue.limit?.toLocaleString('en') ?? '')
    .replace('{otherRow}', String(issue.otherRow));
  return { ...issue, message: `${describeSubject(issue)} ${predicate}.` };
}
