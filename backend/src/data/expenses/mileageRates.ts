import type { MileageRate } from '@crewstamp/core';
import type { Database } from '../database';

/** Lists the company's rates by `validFrom`, latest first. */
export function selectMileageRates(database: Database, companyId: string): MileageRate[] {
  return database.getRows(
    `SELECT id, valid_from AS validFrom, unit, rate, currency FROM mileage_rates
     WHERE company_id = @companyId ORDER BY valid_from DESC`,
    { companyId },
  );
}

export function saveMileageRate(database: Database, companyId: string, rate: MileageRate): void {
  database.run(
    `REPLACE INTO mileage_rates (id, company_id, valid_from, unit, rate, currency)
     VALUES (@id, @companyId, @validFrom, @unit, @rate, @currency)`,
    { ...rate, companyId },
  );
}

export function deleteMileageRate(database: Database, id: string): void {
  database.run('DELETE FROM mileage_rates WHERE id = @id', { id });
}
