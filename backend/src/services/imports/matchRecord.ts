import type { ImportField } from '@crewstamp/core/office';
import { ImportError } from './errors';
import type { Importer, ImportInput } from './importers/importer';
import type { ImportRecord } from './recordIndex';

/**
 * Returns a function that finds the existing record that a row describes: by externalRef, else by
 * the natural key. It throws when an earlier row described the same record.
 */
export function createRecordMatcher<Input extends ImportInput, Item extends ImportRecord>({
  naturalKey,
  findByExternalRef,
}: Importer<Input, Item>): (rowNumber: number, input: Input) => Item | undefined {
  const rowsByExternalRef = new Map<string, number>();
  const rowsByRecordId = new Map<string, number>();
  const firstRowsByKey = new Map<string, { rowNumber: number; hasExternalRef: boolean }>();

  function claimValue(
    rowsByValue: Map<string, number>,
    value: string,
    rowNumber: number,
    field: ImportField,
  ): void {
    const otherRow = rowsByValue.get(value);
    if (otherRow) throw new ImportError('DuplicateRow', { field, otherRow });
    rowsByValue.set(value, rowNumber);
  }

  function claimNaturalKey(key: string, rowNumber: number, hasExternalRef: boolean): void {
    const firstRow = firstRowsByKey.get(key);
    if (!firstRow) {
      firstRowsByKey.set(key, { rowNumber, hasExternalRef });
    } else if (naturalKey.isUnique || !hasExternalRef || !firstRow.hasExternalRef) {
      throw new ImportError('DuplicateRow', {
        field: naturalKey.field,
        otherRow: firstRow.rowNumber,
      });
    }
  }

  function findByNaturalKey(key: string, input: Input): Item | undefined {
    // A record with another externalRef is another record, whatever its name.
    const matches = naturalKey
      .listMatches(key, input)
      .filter((item) => !input.externalRef || !item.externalRef);
    if (matches.length > 1) throw new ImportError('AmbiguousRecord', { field: naturalKey.field });
    return matches[0];
  }

  return (rowNumber, input) => {
    const { externalRef } = input;
    const key = naturalKey.getValue(input);
    if (externalRef) claimValue(rowsByExternalRef, externalRef, rowNumber, 'externalRef');
    claimNaturalKey(key, rowNumber, Boolean(externalRef));
    const record =
      (externalRef ? findByExternalRef(externalRef) : undefined) ?? findByNaturalKey(key, input);
    if (record) claimValue(rowsByRecordId, record.id, rowNumber, naturalKey.field);
    return record;
  };
}
