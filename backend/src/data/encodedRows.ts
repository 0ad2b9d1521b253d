// An import commits on the main thread, where every millisecond delays punches. So a worker thread
// encodes the rows as one JSONB array of arrays, and one statement writes them all. Rows that start on
// the main thread use `insertBoundRows` instead: encoding a single punch doubles the cost of its insert.
import { compareStrings } from '@crewstamp/core';
import type { Database, SqlParameters } from './database';

/** Returns each column's value for a record. The `id` column needs no encoder. */
export type ColumnEncoders<Item> = Record<string, (item: Item) => string | number | boolean | null>;

export interface EncodedRows {
  /** The columns that follow the id in each row. */
  columns: string[];
  rowCount: number;
  jsonb: Uint8Array;
}

export interface EncodedChanges {
  created: EncodedRows;
  updated: EncodedRows;
}

/** Further columns, as SQL expressions over `parameters` and the `row_index` of the encoded row. */
export interface ComputedColumns {
  expressions: Record<string, string>;
  parameters: SqlParameters;
}

export function encodeRows<Item extends { id: string }>(
  database: Database,
  items: readonly Item[],
  encoders: ColumnEncoders<Item> = {},
): EncodedRows {
  const valueEncoders = Object.values(encoders);
  // Ids are in creation order, so sorted rows visit each page of the table once.
  const rows = items
    .toSorted((left, right) => compareStrings(left.id, right.id))
    .map((item) => [item.id, ...valueEncoders.map((encodeValue) => encodeValue(item))]);
  return {
    columns: Object.keys(encoders),
    rowCount: rows.length,
    jsonb: database.getValue('SELECT jsonb(@json)', { json: JSON.stringify(rows) }),
  };
}

/**
 * Updated rows get only the columns in which one of them changes, because SQLite rewrites the indexes
 * of every column that an update sets.
 */
export function encodeChangedRows<Item extends { id: string }>(
  database: Database,
  changes: readonly { before: Item | undefined; after: Item }[],
  encoders: ColumnEncoders<Item>,
): EncodedChanges {
  const changedEncoders = Object.entries(encoders).filter(([, encodeValue]) =>
    changes.some(({ before, after }) => before && encodeValue(before) !== encodeValue(after)),
  );
  const createdItems = changes.filter(({ before }) => !before).map(({ after }) => after);
  const updatedItems = changes.filter(({ before }) => before).map(({ after }) => after);
  return {
    created: encodeRows(database, createdItems, encoders),
    updated: encodeRows(database, updatedItems, Object.fromEntries(changedEncoders)),
  };
}

/** Returns a subquery named `encoded` over `@jsonb`, with `row_index`, `id` and `columns`. */
export function buildEncodedTable(columns: readonly string[]): string {
  const values = ['id', ...columns].map((column, index) => `value ->> '$[${index}]' AS ${column}`);
  return `(SELECT key AS row_index, ${values.join()} FROM jsonb_each(@jsonb)) AS encoded`;
}

export function insertEncodedRows(
  database: Database,
  table: string,
  companyId: string,
  { columns, jsonb }: EncodedRows,
  computed?: ComputedColumns,
): void {
  const expressions = { company_id: '@companyId', ...computed?.expressions };
  database.run(
    `INSERT INTO ${table} (${['id', ...columns, ...Object.keys(expressions)].join()})
     SELECT ${['id', ...columns, ...Object.values(expressions)].join()}
     FROM ${buildEncodedTable(columns)}`,
    { ...computed?.parameters, companyId, jsonb },
  );
}

export function updateEncodedRows(
  database: Database,
  table: string,
  { columns, rowCount, jsonb }: EncodedRows,
  computed?: ComputedColumns,
): void {
  const assignments = [
    ...columns.map((column) => `${column} = encoded.${column}`),
    ...Object.entries(computed?.expressions ?? {}).map(([column, sql]) => `${column} = ${sql}`),
  ];
  if (rowCount === 0 || assignments.length === 0) return;
  database.run(
    `UPDATE ${table} SET ${assignments.join()}
     FROM ${buildEncodedTable(columns)} WHERE ${table}.id = encoded.id`,
    { ...computed?.parameters, jsonb },
  );
}
