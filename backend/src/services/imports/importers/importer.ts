import type { Language, Schema } from '@crewstamp/core';
import type { DateOrder, ImportField, ImportPreviewRow } from '@crewstamp/core/office';
import type { EncodedChanges } from '../../../data/encodedRows';
import type { Database } from '../../../data/database';
import type { OfficeCaller } from '../../callers';
import type { Revocation } from '../../company/people';
import type { RoleChange } from '../../pay/roleHistory';
import { ImportError, type ImportIssue } from '../errors';
import type { RowValues, Table } from '../reading/readTable';
import type { ImportRecord } from '../recordIndex';

export interface ImporterContext {
  database: Database;
  caller: OfficeCaller;
  now: string;
  table: Table;
  dateOrder?: DateOrder;
  language: Language;
}

export interface ImportInput {
  externalRef?: string | null;
}

export interface Change<Item> {
  rowNumber: number;
  before: Item | undefined;
  after: Item;
}

/** What the commit writes. */
export interface ImportWrites extends EncodedChanges {
  renamedUserIds?: string[];
  roleChanges?: RoleChange[];
  revocations?: { userId: string; revocation: Revocation }[];
  deactivatedSiteIds?: string[];
  reactivatedSiteIds?: string[];
  /** Sites that get another client. */
  movedSiteIds?: string[];
  /** Orders outside the file that the phones need again, because their crew changes. */
  crewOrderIds?: string[];
}

/** What differs between resources when rows are planned. */
export interface Importer<Input extends ImportInput, Item extends ImportRecord> {
  /** The file needs a column for one field of each group. */
  requiredColumns: ImportField[][];
  /** Convert text to what `schema` expects. A field without a parser reaches it as text. */
  parsers: { [Field in ImportField]?: (values: RowValues) => unknown };
  schema: Schema<Input>;
  /** Identifies a record that has no externalRef. */
  naturalKey: {
    field: ImportField;
    /** True when not even records with different externalRefs may share the key. */
    isUnique?: boolean;
    getValue(input: Input): string;
    listMatches(key: string, input: Input): Item[];
  };
  findByExternalRef(externalRef: string): Item | undefined;
  /** Applies the service's rules. Throws an ApiError to refuse the row. */
  buildRecord(before: Item | undefined, input: Input): Item;
  describeRecord(item: Item): Omit<ImportPreviewRow, 'row' | 'action'>;
  /** Applies the rules that concern the file as a whole. */
  checkChanges?(changes: Change<Item>[]): ImportIssue[];
  encodeChanges(changes: Change<Item>[]): ImportWrites;
}

/** Lists the ids of the existing records whose `field` changes. */
export function listChangedIds<Item extends ImportRecord>(
  changes: readonly Change<Item>[],
  field: keyof Item,
): string[] {
  return changes
    .filter(({ before, after }) => before && before[field] !== after[field])
    .map(({ after }) => after.id);
}

/** Parses the cell of `field` unless it is empty, and attributes an error to that field. */
export function parseCell<Value>(
  values: RowValues,
  field: ImportField,
  parseText: (text: string) => Value,
): Value | undefined {
  const text = values[field];
  try {
    return text === undefined ? undefined : parseText(text);
  } catch (error) {
    if (error instanceof ImportError) error.issue.field ??= field;
    throw error;
  }
}
