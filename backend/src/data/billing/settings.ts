import type { BillingSettings } from '@crewstamp/core/office';
import type { Database } from '../database';

export function findBillingSettings(
  database: Database,
  companyId: string,
): BillingSettings | undefined {
  const row = database.getRow<{ settings: string }>(
    'SELECT settings FROM billing_settings WHERE company_id = @companyId',
    { companyId },
  );
  return row && JSON.parse(row.settings);
}

export function saveBillingSettings(
  database: Database,
  companyId: string,
  settings: BillingSettings,
): void {
  database.run(
    'REPLACE INTO billing_settings (company_id, settings) VALUES (@companyId, @settings)',
    {
      companyId,
      settings: JSON.stringify(settings),
    },
  );
}
