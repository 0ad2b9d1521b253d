import { getRangeOfDates, type Company } from '@crewstamp/core/office';
import type { LocalDateBounds } from '../../data/billing/localDates';
import { listTimeZones } from '../../data/company/companies';
import type { Database } from '../../data/database';

/** Returns the query parameters that select the company's records on the dates `from` to `to`. */
export function buildBillingScope(
  database: Database,
  company: Company,
  { from, to }: { from: string; to: string },
): LocalDateBounds & { companyCurrency: string } {
  const timeZones = listTimeZones(database, company.id);
  const encodeInstants = (bound: 'from' | 'to'): string =>
    JSON.stringify(
      Object.fromEntries(
        timeZones.map((timeZone) => [timeZone, getRangeOfDates(from, to, timeZone)[bound]]),
      ),
    );
  return {
    companyId: company.id,
    companyTimeZone: company.timeZone,
    companyCurrency: company.currency,
    from,
    to,
    startsByTimeZone: encodeInstants('from'),
    endsByTimeZone: encodeInstants('to'),
  };
}
