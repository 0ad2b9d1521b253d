import type { EntryTrace } from '@crewstamp/core';
import { punchEvidenceSchema, type EntryHistory, type PunchEvidence } from '@crewstamp/core/office';
import type { Database } from '../../data/database';
import type { PartialPunch } from '../../data/time/rejectedPunches';
import { findSitePin, listPunchesById } from '../../data/time/reviewItems';
import type { OfficeCaller } from '../callers';
import type { ServerContext } from '../context';
import { requireRecord } from '../errors';
import { getTimeEntry } from './entries';
import { findEntryTrace } from './entryUpdates';

export function toPunchEvidence(database: Database, punch: PartialPunch): PunchEvidence {
  return punchEvidenceSchema.parse({ ...punch, site: findSitePin(database, punch.siteId) });
}

export function listEntryEvidence(database: Database, trace: EntryTrace): PunchEvidence[] {
  return listPunchesById(database, trace.aliasIds).map((punch) => toPunchEvidence(database, punch));
}

export function getEntryHistory(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
): EntryHistory {
  const { database } = context;
  const { userId } = getTimeEntry(context, caller, id);
  const trace = requireRecord(findEntryTrace(database, userId, id));
  const sites = trace.corrections
    .flatMap(({ before, after }) => [before?.siteId, after?.siteId])
    .flatMap((siteId) => findSitePin(database, siteId) ?? []);
  return {
    punches: listEntryEvidence(database, trace),
    corrections: trace.corrections,
    siteNames: Object.fromEntries(sites.map((site) => [site.id, site.name])),
  };
}
