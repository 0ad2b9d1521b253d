import { listClients, updateClient } from '@crewstamp/backend/services/company/clients';
import type { ServerContext } from '@crewstamp/backend/services/context';
import { requireRecord } from '@crewstamp/backend/services/errors';
import { listExpenses } from '@crewstamp/backend/services/expenses/decisions';
import { updateBillingSettings } from '@crewstamp/backend/services/billing/billingSettings';
import { issueStatement } from '@crewstamp/backend/services/billing/statements';
import { approveEntries } from '@crewstamp/backend/services/time/approval';
import { listTimeEntries } from '@crewstamp/backend/services/time/entries';
import { MAX_PAGE_SIZE } from '@crewstamp/core/office';
import { format, subDays } from 'date-fns';
import type { DemoRecords } from './company';

const HOURLY_RATES_MINOR: Record<string, number> = {
  'Ashgrove Legal': 4200,
  'Eccles Park Health': 3400,
  'Greenway Grocers': 3600,
  'Marlow Hotels': 3250,
  'Rowan Lettings': 3900,
  'Tidewater Software': 4800,
};
const APPROVAL_AGE_DAYS = 8;

/** Sets the rates, approves the oldest week's clean entries, and bills that week to one client. */
export async function seedBilling(
  context: ServerContext,
  { administrator }: DemoRecords,
): Promise<void> {
  const limit = MAX_PAGE_SIZE;
  for (const { id, name } of listClients(context, administrator, { limit }).items) {
    await updateClient(context, administrator, id, {
      hourlyRateMinor: HOURLY_RATES_MINOR[name] ?? null,
    });
  }
  await updateBillingSettings(context, administrator, {
    paymentNote:
      'Thank you for your business. Please quote the statement number with your payment.',
  });

  const to = format(subDays(context.getTime(), APPROVAL_AGE_DAYS), 'yyyy-MM-dd');
  const entries = listTimeEntries(context, administrator, { limit, to, status: 'Closed' }).items;
  await context.database.commit(() => approveEntries(context, administrator, entries));

  const expenses = listExpenses(context, administrator, { limit, to }).items;
  const { clientId } = requireRecord(expenses.find(({ kind }) => kind === 'Invoiceable'));
  await issueStatement(context, administrator, { clientId, to }, 'en');
}
