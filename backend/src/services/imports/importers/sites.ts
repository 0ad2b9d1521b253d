import type { Coordinates } from '@crewstamp/core';
import { newSiteSchema, type NewSite, type OfficeSite } from '@crewstamp/core/office';
import { encodeChangedRows } from '../../../data/encodedRows';
import { SITE_ENCODERS } from '../../../data/imports';
import { selectAllSites } from '../../../data/company/sites';
import { buildSite } from '../../company/sites';
import type { RowValues } from '../reading/readTable';
import { indexRecords } from '../recordIndex';
import { parseBoolean } from '../values/choices';
import { parseCoordinatePair, parseDegrees, parseMeters } from '../values/numbers';
import { joinParts, normalizeName } from '../values/text';
import { createClientIdParser } from './clients';
import { listChangedIds, parseCell, type Importer, type ImporterContext } from './importer';

export function getSiteKey({ clientId, name }: Pick<NewSite, 'clientId' | 'name'>): string {
  return `${clientId} ${normalizeName(name)}`;
}

function parseAxis(values: RowValues, axis: keyof Coordinates): number | undefined {
  return (
    parseCell(values, axis, (text) => parseDegrees(text, axis)) ??
    parseCell(values, 'coordinates', (text) => parseCoordinatePair(text, axis))
  );
}

export function createSitesImporter(context: ImporterContext): Importer<NewSite, OfficeSite> {
  const { database, caller } = context;
  const sites = selectAllSites(database, caller.companyId);
  const listByExternalRef = indexRecords(sites, (site) => site.externalRef);
  return {
    requiredColumns: [
      ['name'],
      ['clientId'],
      ['address'],
      ['lat', 'coordinates'],
      ['lng', 'coordinates'],
    ],
    parsers: {
      clientId: createClientIdParser(context),
      address: ({ address, postalCode, city }) =>
        joinParts([address, joinParts([postalCode, city], ' ')], ', '),
      lat: (values) => parseAxis(values, 'lat'),
      lng: (values) => parseAxis(values, 'lng'),
      radiusM: (values) => parseCell(values, 'radiusM', parseMeters),
      active: (values) => parseCell(values, 'active', parseBoolean),
    },
    schema: newSiteSchema,
    naturalKey: {
      field: 'name',
      getValue: getSiteKey,
      listMatches: indexRecords(sites, getSiteKey),
    },
    findByExternalRef: (externalRef) => listByExternalRef(externalRef)[0],
    buildRecord: (before, input) => buildSite(database, caller, before, input),
    describeRecord: ({ name, clientName, address, lat, lng }) => ({
      name,
      details: [clientName, address, `${lat}, ${lng}`],
    }),
    encodeChanges: (changes) => ({
      ...encodeChangedRows(database, changes, SITE_ENCODERS),
      deactivatedSiteIds: changes
        .filter(({ before, after }) => !after.active && before?.active !== false)
        .map(({ after }) => after.id),
      reactivatedSiteIds: listChangedIds(
        changes.filter(({ after }) => after.active),
        'active',
      ),
      movedSiteIds: listChangedIds(changes, 'clientId'),
    }),
  };
}
