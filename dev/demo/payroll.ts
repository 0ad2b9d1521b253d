import type { AdministratorCaller } from '@crewstamp/backend/services/callers';
import { updateCompany } from '@crewstamp/backend/services/company/companies';
import { getNow, type ServerContext } from '@crewstamp/backend/services/context';
import { approveCleanEntries } from '@crewstamp/backend/services/pay/cleanApproval';
import { closePayPeriod } from '@crewstamp/backend/services/pay/closing';
import { addCalendarDays } from '@crewstamp/core';
import { getLocalDate, getPayPeriod, resolvePayRules } from '@crewstamp/core/office';

const PAY_RULES = resolvePayRules({
  preset: 'EU',
  weekStartsOn: 1,
  weeklyOvertimeAfterMinutes: 39 * 60,
  // Most of the demo crew clock no breaks, so the preset's limit would mark nearly every day.
  maxMinutesWithoutBreak: 8.5 * 60,
});

/** Closes the week before last, and leaves last week open. */
export async function seedPayroll(
  context: ServerContext,
  administrator: AdministratorCaller,
): Promise<void> {
  const { timeZone } = await updateCompany(context, administrator, { payRules: PAY_RULES });
  const period = getPayPeriod(
    PAY_RULES,
    addCalendarDays(getLocalDate(getNow(context), timeZone), -14),
  );
  await approveCleanEntries(context, administrator, period);
  await closePayPeriod(context, administrator, { ...period, format: 'Excel' });
}
