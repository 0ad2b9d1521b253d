import {
  describeFieldErrors,
  idSchema,
  isTokenPunch,
  judgePunch,
  malformedPunchSchema,
  MAX_PUNCHES_PER_BATCH,
  memoize,
  punchSchema,
  validateInput,
  type FieldErrors,
  type Punch,
  type PunchBatch,
  type PunchDelivery,
  type PunchRejectReason,
  type PunchResult,
  type PunchSite,
} from '@crewstamp/core';
import type { Person } from '@crewstamp/core/office';
import * as z from 'zod/mini';
import type { Database } from '../../data/database';
import { findPersonBy } from '../../data/company/people';
import { findPunchSiteById, findPunchSiteByToken } from '../../data/company/sites';
import { listCorrectionsOfEntries } from '../../data/time/corrections';
import { findPunchSummary, insertPunches, type StoredPunch } from '../../data/time/punches';
import { deleteRejectedPunch, saveRejectedPunch } from '../../data/time/rejectedPunches';
import { wasEverAssigned } from '../../data/workOrders/workOrders';
import type { PhoneCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { ApiError } from '../errors';
import { issueReceipts } from './punchReceipts';
import { writeProgress } from '../workOrders/phoneOrders';
import { findCrewRejectReason } from './crewPunches';
import { updateEntries } from './entryUpdates';

const compiledPunchSchema = z.compile(punchSchema);

/** The state of one batch. It lives inside one commit. */
interface Intake {
  database: Database;
  caller: PhoneCaller;
  delivery: PunchDelivery;
  findSiteById(siteId: string): PunchSite | undefined;
  findSiteByToken(siteToken: string): PunchSite | undefined;
  /** The ids in the batch that have corrections, as the id of an entry that the office added has. */
  correctedIds: ReadonlySet<string>;
  /** The punches that are accepted and not stored yet. */
  newPunchesById: Map<string, StoredPunch>;
}

/** The only way by which a company's punches come to count. Must be called inside a commit. */
export function acceptPunches(context: ServerContext, punches: readonly StoredPunch[]): void {
  const { database } = context;
  insertPunches(database, issueReceipts(context, punches));
  for (const punch of punches) {
    deleteRejectedPunch(database, punch.userId, punch.id);
    if (punch.type === 'In' && punch.workOrderId)
      writeProgress(context, punch, punch.workOrderId, { status: 'InProgress', at: punch.at });
  }
  const ownersById = new Map(punches.map((punch) => [punch.userId, punch]));
  for (const [userId, owner] of ownersById)
    updateEntries(
      database,
      owner,
      punches.filter((punch) => punch.userId === userId),
    );
}

function findNamedSite(intake: Intake, { siteId }: Punch): PunchSite | undefined {
  return siteId ? intake.findSiteById(siteId) : undefined;
}

function findScannedSite(intake: Intake, { siteToken }: Punch): PunchSite | undefined {
  return siteToken ? intake.findSiteByToken(siteToken) : undefined;
}

/**
 * Ids that are not the person's are dropped, so that a rejected punch can be reinstated as it is.
 * `member` is undefined for the caller's own punch.
 */
function evaluatePunch(
  intake: Intake,
  punch: Punch,
  member: Person | undefined,
): { storedPunch: StoredPunch; rejectReason: PunchRejectReason | null } {
  const { database, caller, delivery } = intake;
  const site = isTokenPunch(punch) ? findScannedSite(intake, punch) : findNamedSite(intake, punch);
  const { rejectReason, flags, distanceM, radiusM } = judgePunch(punch, site ?? null, delivery);
  const userId = member?.id ?? caller.userId;
  const lead = member && findPersonBy(database, caller.companyId, 'id', caller.userId);
  const crewRejectReason = member && findCrewRejectReason(database, caller, member, punch);
  const isOrderUnknown =
    punch.workOrderId !== null && !wasEverAssigned(database, userId, punch.workOrderId);

  return {
    rejectReason: crewRejectReason ?? rejectReason ?? (isOrderUnknown ? 'UnknownWorkOrder' : null),
    storedPunch: {
      id: punch.id,
      type: punch.type,
      method: punch.method,
      reason: punch.reason,
      at: punch.at,
      claimedAt: punch.claimedAt,
      lat: punch.lat,
      lng: punch.lng,
      accuracyM: punch.accuracyM,
      note: punch.note,
      siteId: (site ?? findNamedSite(intake, punch))?.id ?? null,
      workOrderId: isOrderUnknown ? null : punch.workOrderId,
      inPunchId: punch.type === 'Out' ? punch.inPunchId : null,
      companyId: caller.companyId,
      userId,
      leadId: lead?.id ?? null,
      leadName: lead?.displayName ?? null,
      deviceId: caller.deviceId,
      serverAt: delivery.serverAt,
      flags,
      distanceM,
      radiusM,
    },
  };
}

function receiveValidPunch(intake: Intake, punch: Punch): PunchResult {
  const { database, caller, delivery, correctedIds, newPunchesById } = intake;
  const { id } = punch;
  const userId = punch.memberId ?? caller.userId;
  const isOwnPunch = userId === caller.userId;
  const member = isOwnPunch ? undefined : findPersonBy(database, caller.companyId, 'id', userId);
  if (!isOwnPunch && !member)
    return receiveMalformedPunch(intake, punch, { memberId: { code: 'NotFound' } });

  const existingPunch = newPunchesById.get(id) ?? findPunchSummary(database, id);
  if (existingPunch?.userId === userId)
    return { id, syncState: 'Synced', serverAt: existingPunch.serverAt };
  if (existingPunch || correctedIds.has(id))
    return { id, syncState: 'Rejected', serverAt: delivery.serverAt, rejectReason: 'IdConflict' };

  const { storedPunch, rejectReason } = evaluatePunch(intake, punch, member);
  if (rejectReason) {
    const serverAt = saveRejectedPunch(database, storedPunch, rejectReason);
    return { id, syncState: 'Rejected', serverAt, rejectReason };
  }
  newPunchesById.set(id, storedPunch);
  return { id, syncState: 'Synced', serverAt: delivery.serverAt };
}

function receiveMalformedPunch(
  { database, caller, delivery }: Intake,
  item: unknown,
  fields: FieldErrors,
): PunchResult {
  const { id, ...validFields } = malformedPunchSchema.parse(item);
  const { companyId, userId } = caller;
  const { serverAt } = delivery;
  const validId = idSchema.safeParse(id).data;
  if (validId && !findPunchSummary(database, validId)) {
    saveRejectedPunch(
      database,
      { ...validFields, id: validId, companyId, userId, serverAt },
      'Malformed',
    );
  }
  const message = describeFieldErrors(fields);
  return { id, syncState: 'Rejected', serverAt, rejectReason: 'Malformed', message };
}

/** Resolves to one result per item, in order, once the whole batch is on disk. */
export function receivePunches(
  context: ServerContext,
  caller: PhoneCaller,
  batch: PunchBatch,
): Promise<PunchResult[]> {
  if (batch.punches.length > MAX_PUNCHES_PER_BATCH) {
    throw new ApiError('PayloadTooLarge', {
      fields: { punches: { code: 'TooMany', limit: MAX_PUNCHES_PER_BATCH } },
    });
  }
  const { database } = context;
  const delivery: PunchDelivery = {
    sentAt: batch.sentAt,
    serverAt: getNow(context),
    isHandover: caller.isHandover,
  };
  const validations = batch.punches.map((item) => validateInput(compiledPunchSchema, item));
  const validIds = validations.flatMap((parsed) => (parsed.isValid ? parsed.value.id : []));

  return database.commit(() => {
    const intake: Intake = {
      database,
      caller,
      delivery,
      findSiteById: memoize((id) => findPunchSiteById(database, caller.companyId, id)),
      findSiteByToken: memoize((token) => findPunchSiteByToken(database, caller.companyId, token)),
      correctedIds: new Set(
        listCorrectionsOfEntries(database, validIds).map(({ entryId }) => entryId),
      ),
      newPunchesById: new Map(),
    };
    const results = validations.map((parsed, index) =>
      parsed.isValid
        ? receiveValidPunch(intake, parsed.value)
        : receiveMalformedPunch(intake, batch.punches[index], parsed.fields),
    );
    acceptPunches(context, [...intake.newPunchesById.values()]);
    return results;
  }, 'small');
}
