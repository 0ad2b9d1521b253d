import {
  describeFieldErrors,
  isTokenPunch,
  judgePunch,
  malformedPunchSchema,
  MAX_PUNCHES_PER_BATCH,
  punchSchema,
  validateInput,
  idSchema,
  type FieldErrors,
  type Punch,
  type PunchBatch,
  type PunchDelivery,
  type PunchRejectReason,
  type PunchResult,
  type PunchSite,
} from '@crewstamp/core';
import type { Person } from '@crewstamp/core/office';
import type { Database } from '../../data/database';
import { findPersonBy } from '../../data/people';
import { findPunchSiteById, findPunchSiteByToken } from '../../data/sites';
import { listCorrectionsOfEntries } from '../../data/time/corrections';
import { findPunchSummary, insertPunch, type StoredPunch } from '../../data/time/punches';
import { deleteRejectedPunch, saveRejectedPunch } from '../../data/time/rejectedPunches';
import { wasEverAssigned } from '../../data/workOrders';
import type { PhoneCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { ApiError } from '../errors';
import { issueReceipt } from '../proof/punchReceipts';
import { writeProgress } from '../workOrders/phoneOrders';
import { findCrewRejectReason } from './crewPunches';
import { updateEntries } from './entryUpdates';

interface Intake {
  database: Database;
  caller: PhoneCaller;
  delivery: PunchDelivery;
}

interface PunchOutcome {
  result: PunchResult;
  /** Set when the punch was stored by this call. */
  newPunch?: StoredPunch;
}

/** The only way by which a punch comes to count. Must be followed by `updateEntries` in the same commit. */
export function acceptPunch(context: ServerContext, punch: StoredPunch): void {
  insertPunch(context.database, punch, issueReceipt(context, punch));
  deleteRejectedPunch(context.database, punch.userId, punch.id);
  if (punch.type === 'In' && punch.workOrderId) {
    writeProgress(context, punch, punch.workOrderId, { status: 'InProgress', at: punch.at });
  }
}

function findNamedSite({ database, caller }: Intake, { siteId }: Punch): PunchSite | undefined {
  return siteId ? findPunchSiteById(database, caller.companyId, siteId) : undefined;
}

function findScannedSite(
  { database, caller }: Intake,
  { siteToken }: Punch,
): PunchSite | undefined {
  return siteToken ? findPunchSiteByToken(database, caller.companyId, siteToken) : undefined;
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
  const { siteToken, memberId, mocked, locationDisabled, clockJumpedBack, ...storedFields } = punch;

  return {
    rejectReason: crewRejectReason ?? rejectReason ?? (isOrderUnknown ? 'UnknownWorkOrder' : null),
    storedPunch: {
      ...storedFields,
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

function receiveValidPunch(context: ServerContext, intake: Intake, punch: Punch): PunchOutcome {
  const { database, caller, delivery } = intake;
  const { id } = punch;
  const userId = punch.memberId ?? caller.userId;
  const isOwnPunch = userId === caller.userId;
  const member = isOwnPunch ? undefined : findPersonBy(database, caller.companyId, 'id', userId);
  if (!isOwnPunch && !member)
    return receiveMalformedPunch(intake, punch, { memberId: { code: 'NotFound' } });

  const existingPunch = findPunchSummary(database, id);
  if (existingPunch?.userId === userId)
    return { result: { id, syncState: 'Synced', serverAt: existingPunch.serverAt } };
  // An entry that the office added has corrections under an id that is not a punch's.
  if (existingPunch || listCorrectionsOfEntries(database, [id]).length > 0)
    return {
      result: {
        id,
        syncState: 'Rejected',
        serverAt: delivery.serverAt,
        rejectReason: 'IdConflict',
      },
    };

  const { storedPunch, rejectReason } = evaluatePunch(intake, punch, member);
  if (rejectReason) {
    const serverAt = saveRejectedPunch(database, storedPunch, rejectReason);
    return { result: { id, syncState: 'Rejected', serverAt, rejectReason } };
  }
  acceptPunch(context, storedPunch);
  return {
    result: { id, syncState: 'Synced', serverAt: delivery.serverAt },
    newPunch: storedPunch,
  };
}

function receiveMalformedPunch(
  { database, caller, delivery }: Intake,
  item: unknown,
  fields: FieldErrors,
): PunchOutcome {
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
  return {
    result: {
      id,
      syncState: 'Rejected',
      serverAt,
      rejectReason: 'Malformed',
      message: describeFieldErrors(fields),
    },
  };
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
  const intake: Intake = { database, caller, delivery };

  return database.commit(() => {
    const outcomes = batch.punches.map((item) => {
      const parsed = validateInput(punchSchema, item);
      return parsed.isValid
        ? receiveValidPunch(context, intake, parsed.value)
        : receiveMalformedPunch(intake, item, parsed.fields);
    });
    const newPunches = outcomes.flatMap(({ newPunch }) => newPunch ?? []);
    for (const userId of new Set(newPunches.map((punch) => punch.userId))) {
      updateEntries(
        database,
        { companyId: caller.companyId, userId },
        newPunches.filter((punch) => punch.userId === userId),
      );
    }
    return outcomes.map(({ result }) => result);
  });
}
