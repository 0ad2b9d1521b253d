import type { BillingSettings, BillingSettingsChange } from '@crewstamp/core/office';
import { findBillingSettings, saveBillingSettings } from '../../data/billing/settings';
import { recordAuditEvent } from '../audit';
import type { OfficeCaller } from '../callers';
import { getCompany } from '../company/companies';
import type { ServerContext } from '../context';

/** The default codes are those of Xero's standard chart of accounts. */
export function getBillingSettings(context: ServerContext, caller: OfficeCaller): BillingSettings {
  return {
    accountCode: '200',
    taxType: 'Tax on Sales',
    dueDays: 30,
    dateOrder: getCompany(context, caller).currency === 'USD' ? 'MonthFirst' : 'DayFirst',
    paymentNote: '',
    ...findBillingSettings(context.database, caller.companyId),
  };
}

export function updateBillingSettings(
  context: ServerContext,
  caller: OfficeCaller,
  change: BillingSettingsChange,
): Promise<BillingSettings> {
  return context.database.commit(() => {
    const { id, name } = getCompany(context, caller);
    const before = getBillingSettings(context, caller);
    const after = { ...before, ...change };
    saveBillingSettings(context.database, id, after);
    recordAuditEvent(context, caller, { subject: { type: 'Company', id, name }, before, after });
    return after;
  });
}
