import * as z from 'zod/mini';
import { FIELD_ERROR_MESSAGES, type FieldErrorCode } from '../../validation/fieldErrors';
import { DATE_ORDERS, spreadsheetFormatSchema } from '../fields';
import { progressQuerySchema } from '../progress';

/** In the order in which they depend on each other. */
export const IMPORT_RESOURCES = ['people', 'clients', 'sites', 'work-orders'] as const;
export type ImportResource = (typeof IMPORT_RESOURCES)[number];

/** What a column can be mapped to: the fields of the API, and the parts that combine into them. */
export const IMPORT_FIELDS = {
  people: [
    'displayName',
    'firstName',
    'lastName',
    'email',
    'role',
    'phone',
    'language',
    'timeZone',
    'payrollNumber',
    'firm',
    'externalRef',
    'active',
  ],
  clients: ['name', 'externalRef'],
  sites: [
    'name',
    'clientId',
    'address',
    'postalCode',
    'city',
    'lat',
    'lng',
    'coordinates',
    'radiusM',
    'externalRef',
    'active',
  ],
  'work-orders': [
    'title',
    'siteId',
    'clientId',
    'assigneeId',
    'date',
    'startAt',
    'endDate',
    'endAt',
    'description',
    'checklist',
    'contactNotes',
    'contactPhone',
    'status',
    'externalRef',
  ],
} as const satisfies Record<ImportResource, readonly string[]>;
export type ImportField<Resource extends ImportResource = ImportResource> =
  (typeof IMPORT_FIELDS)[Resource][number];

/** In the `columns` option, marks a column that is not imported. */
export const IGNORED_COLUMN = '-';

/** The codes that imports add to the field error codes, with the wording that API replies use. */
export const IMPORT_ERROR_MESSAGES = {
  NotUtf8: 'is not UTF-8 text. Save it as "CSV UTF-8" or as an .xlsx workbook',
  UnreadableWorkbook: 'is not a readable workbook. Save it as .xlsx, without a password',
  WorkbookTooLarge: 'unpacks to more than {limit} MB',
  SheetTooLarge: 'has sheets that span more than {limit} cells',
  TooManyRows: 'exceeds the limit of {limit} rows',
  TooManyColumns: 'exceeds the limit of {limit} columns',
  SheetNotFound: 'has no sheet with the name given in the sheet parameter',
  NoRows: 'has no rows below a header row',
  UnclosedQuote: 'has a quotation mark that is misplaced or not closed',
  MissingColumn: 'has no column. Rename a header, or set the columns parameter',
  DuplicateColumn: 'has more than one column',
  ExtraCells: 'has more cells than the header. Quote values that contain the delimiter',
  FormulaError: 'is the result of a failed formula. Correct the formula, or empty the cell',
  DuplicateRow: 'names the same record as row {otherRow}',
  AmbiguousRecord: 'matches several existing records. Add an externalRef column',
  UnknownReference: 'matches no record',
  AmbiguousReference: 'matches several records. Use the externalRef, id or e-mail address',
  AmbiguousDate: 'could be day first or month first. Set dateOrder to DayFirst or MonthFirst',
  UnreadableDate: 'is not a date or time, such as 2026-04-14 or 08:30',
  DateMissing: 'needs a date',
  TimeMissing: 'needs a time of day',
  UnreadableNumber: 'is not a number',
  UnreadableCoordinates: 'is not a latitude and a longitude, such as "52.5219, 13.4132"',
  UnknownRole: 'must be Worker, Subcontractor or Admin',
  UnknownLanguage: 'is not the code or name of a supported language',
  UnknownStatus: 'must be Assigned, InProgress, Completed or Cancelled',
  UnknownBoolean: 'must be yes or no',
  Forbidden: 'names an administrator, whom an API key cannot create, promote or change',
  InvalidTransition: 'changes a record whose current state does not permit it',
  LastAdministrator: 'would leave the company without an active administrator',
} as const;
export type ImportErrorCode = keyof typeof IMPORT_ERROR_MESSAGES | FieldErrorCode;

const IMPORT_ERROR_CODES = Object.keys({
  ...FIELD_ERROR_MESSAGES,
  ...IMPORT_ERROR_MESSAGES,
}) as ImportErrorCode[];

const importFieldSchema = z.enum(Object.values(IMPORT_FIELDS).flat());

export const importParamsSchema = z.object({ resource: z.enum(IMPORT_RESOURCES) });

export const importQuerySchema = z.extend(progressQuerySchema, {
  dryRun: z._default(z.stringbool(), false),
  /** Replaces the guessed mapping: a comma-separated field or `IGNORED_COLUMN` for each column. */
  columns: z.optional(z.string()),
  dateOrder: z.optional(z.enum(DATE_ORDERS)),
  /** The name of a workbook's sheet. */
  sheet: z.optional(z.string()),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

export const templateQuerySchema = z.object({ format: spreadsheetFormatSchema });

const importErrorSchema = z.object({
  code: z.enum(IMPORT_ERROR_CODES),
  message: z.string(),
  /** The row number that a spreadsheet program shows. Absent when the error concerns the file. */
  row: z.optional(z.number()),
  /** The header of the column, as the file spells it. */
  column: z.optional(z.string()),
  field: z.optional(importFieldSchema),
  value: z.optional(z.string()),
  limit: z.optional(z.number()),
  otherRow: z.optional(z.number()),
});
export type ImportErrorDetails = z.infer<typeof importErrorSchema>;

const importColumnSchema = z.object({
  header: z.string(),
  /** The first value in the column. */
  sample: z.string(),
  field: z.nullable(importFieldSchema),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

const previewRowSchema = z.object({
  row: z.number(),
  action: z.enum(['Create', 'Update', 'Keep']),
  name: z.string(),
  /** Other values that identify the record, such as the names of the records that it refers to. */
  details: z.array(z.string()),
  startAt: z.optional(z.string()),
  endAt: z.optional(z.string()),
});
export type ImportPreviewRow = z.infer<typeof previewRowSchema>;

export const importReportSchema = z.object({
  created: z.number(),
  /** Rows that match an existing record. */
  updated: z.number(),
  /** Those of the `updated` rows that equal their record. */
  unchanged: z.number(),
  /** The first errors. `errorCount` counts all of them. */
  errors: z.array(importErrorSchema),
  errorCount: z.number(),
  columns: z.array(importColumnSchema),
  /** The first valid rows. */
  preview: z.array(previewRowSchema),
  /** The sheet that was read and all sheets of the workbook. Null and empty for CSV. */
  sheet: z.nullable(z.string()),
  sheetNames: z.array(z.string()),
});
export type ImportReport = z.infer<typeof importReportSchema>;
