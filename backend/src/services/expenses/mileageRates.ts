import type { MileageRate, NewMileageRate } from '@crewstamp/core';
import {
  deleteMileageRate,
  saveMileageRate,
  selectMileageRates,
} from '../../data/expenses/mileageRates';
import { recordAuditEvent, type AuditedChange } from '../audit';
import type { OfficeCaller } from '../callers';
import { getCompany } from '../company/companies';
import type { ServerContext } from '../context';
import { requireRecord } from '../errors';
import { createId } from '../identifiers';

function toAuditSubject({ id, rate, currency, unit }: MileageRate): AuditedChange['subject'] {
  return { type: 'MileageRate', id, name: `${rate} ${currency}/${unit}` };
}

export function listMileageRates(
  { database }: ServerContext,
  { companyId }: { companyId: string },
): MileageRate[] {
  return selectMileageRates(database, companyId);
}

/** Adds a rate, or replaces the one with the same `validFrom`. Stored claims keep their amounts. */
export function upsertMileageRate(
  context: ServerContext,
  caller: OfficeCaller,
  input: NewMileageRate,
): Promise<MileageRate> {
  return context.database.commit(() => {
    const before = listMileageRates(context, caller).find(
      ({ validFrom }) => validFrom === input.validFrom,
    );
    const after = {
      ...input,
      id: before?.id ?? createId(),
      currency: getCompany(context, caller).currency,
    };
    saveMileageRate(context.database, caller.companyId, after);
    recordAuditEvent(context, caller, { subject: toAuditSubject(after), before, after });
    return after;
  });
}

export function removeMileageRate(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
): Promise<void> {
  return context.database.commit(() => {
    const rate = requireRecord(listMileageRates(context, caller).find((item) => item.id === id));
    deleteMileageRate(context.database, id);
    recordAuditEvent(context, caller, { subject: toAuditSubject(rate), action: 'Deleted' });
  });
}
