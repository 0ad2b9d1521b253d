import {
  CORRECTION_HISTORY_DAY_COUNT,
  DAY_MS,
  MAX_EXPENSE_AGE_DAYS,
  MINUTE_MS,
  TIMESHEET_DAY_COUNT,
  toInstant,
  findOpenEntry,
  type WorkerState,
} from '@crewstamp/core';
import { findOpenDeletionRequest } from '../data/privacy/deletionRequests';
import { saveDeviceSync } from '../data/company/devices';
import { listRecentExpenses } from '../data/expenses/expenses';
import { listReceiptsOfEntries } from '../data/time/punchReceipts';
import { listCorrectionRequestsOfUser } from '../data/time/correctionRequests';
import { listCorrectionsOfUser } from '../data/time/corrections';
import { listRecentAndOpenEntries } from '../data/time/entries';
import { listRejectedPunchesOfUser } from '../data/time/rejectedPunches';
import { createTileKey, signToken } from './access/tokens';
import type { PhoneCaller } from './callers';
import { getCompany } from './company/companies';
import { getNow, type ServerContext } from './context';
import { listUnpaidGaps } from './pay/travel';
import { listMileageRates } from './expenses/mileageRates';
import { getPerson } from './company/people';
import { listCurrentMemberPunches } from './time/crewPunches';
import { toTimeEntry } from './time/entries';

/** A younger token is returned as it is, so that an unchanged state keeps its ETag. */
const TOKEN_RENEWAL_AGE_MS = DAY_MS;
const SYNC_TIME_RESOLUTION_MS = MINUTE_MS;

/** A failure is only logged, so that a phone can read its state while the database refuses writes. */
async function recordSync(context: ServerContext, caller: PhoneCaller): Promise<void> {
  if (
    caller.lastSyncAt &&
    context.getTime() - Date.parse(caller.lastSyncAt) < SYNC_TIME_RESOLUTION_MS
  )
    return;
  await context.database
    .commit(() => saveDeviceSync(context.database, { ...caller, at: getNow(context) }))
    .catch((error: unknown) => context.logger.warn({ err: error }, 'saving lastSyncAt failed'));
}

export async function getWorkerState(
  context: ServerContext,
  caller: PhoneCaller,
): Promise<WorkerState> {
  await recordSync(context, caller);

  const { database } = context;
  const { userId } = caller;
  const nowMs = context.getTime();
  const timesheetStart = toInstant(nowMs - TIMESHEET_DAY_COUNT * DAY_MS);
  const historyStart = toInstant(nowMs - CORRECTION_HISTORY_DAY_COUNT * DAY_MS);
  const expensesStart = toInstant(nowMs - MAX_EXPENSE_AGE_DAYS * DAY_MS);
  const entries = listRecentAndOpenEntries(database, caller, timesheetStart).map((entry) =>
    toTimeEntry(entry, nowMs),
  );
  const profile = getPerson(context, caller, userId);
  const company = getCompany(context, caller);
  const isRenewalDue = nowMs - caller.tokenIssuedAtMs >= TOKEN_RENEWAL_AGE_MS;

  return {
    profile,
    company,
    openEntry: findOpenEntry(entries) ?? null,
    entries,
    punchReceipts: listReceiptsOfEntries(database, entries),
    unpaidGaps: listUnpaidGaps(database, company, profile, entries),
    rejectedPunches: listRejectedPunchesOfUser(database, userId, timesheetStart),
    corrections: listCorrectionsOfUser(database, userId, historyStart),
    correctionRequests: listCorrectionRequestsOfUser(database, userId, historyStart),
    memberPunches: listCurrentMemberPunches(database, userId, getNow(context)),
    expenses: listRecentExpenses(database, userId, expensesStart),
    mileageRates: listMileageRates(context, caller),
    deletionRequest: findOpenDeletionRequest(database, userId) ?? null,
    tileKey: createTileKey(context, caller.sessionId),
    token: isRenewalDue ? signToken(context, 'phone', caller) : caller.token,
  };
}
