import { newClientSchema, type NewClient, type OfficeClient } from '@crewstamp/core/office';
import { findClientBy, selectAllOfficeClients } from '../../../data/company/clients';
import { encodeChangedRows } from '../../../data/encodedRows';
import { CLIENT_ENCODERS } from '../../../data/imports';
import { buildClient } from '../../company/clients';
import type { RowValues } from '../reading/readTable';
import { indexRecords, indexReferences, resolveReference } from '../recordIndex';
import { normalizeName } from '../values/text';
import { parseCell, type Importer, type ImporterContext } from './importer';

function getClientKey({ name }: { name: string }): string {
  return normalizeName(name);
}

/** Returns the parser of the `clientId` column of other resources. */
export function createClientIdParser({
  database,
  caller,
}: ImporterContext): (values: RowValues) => string | undefined {
  const listClients = indexReferences(selectAllOfficeClients(database, caller.companyId), [
    ({ name }) => name,
  ]);
  return (values) => parseCell(values, 'clientId', (text) => resolveReference(listClients(text)));
}

export function createClientsImporter({
  database,
  caller,
}: ImporterContext): Importer<NewClient, OfficeClient> {
  const { companyId } = caller;
  return {
    requiredColumns: [['name']],
    parsers: {},
    schema: newClientSchema,
    naturalKey: {
      field: 'name',
      getValue: getClientKey,
      listMatches: indexRecords(selectAllOfficeClients(database, companyId), getClientKey),
    },
    findByExternalRef: (externalRef) =>
      findClientBy(database, companyId, 'external_ref', externalRef),
    buildRecord: (before, input) => buildClient(database, caller, before, input),
    describeRecord: ({ name, externalRef }) => ({
      name,
      details: externalRef ? [externalRef] : [],
    }),
    encodeChanges: (changes) => encodeChangedRows(database, changes, CLIENT_ENCODERS),
  };
}
