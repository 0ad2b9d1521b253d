import type { Company } from '@crewstamp/core/office';
import type { Database } from '../database';

type CompanyRow = Omit<Company, 'payRules' | 'payrollCodes'> & {
  payRules: string;
  payrollCodes: string;
};

export function findCompany(database: Database, id: string): Company | undefined {
  const row = database.getRow<CompanyRow>(
    `SELECT id, name, time_zone AS timeZone, currency, retention_years AS retentionYears,
       pay_rules AS payRules, payroll_codes AS payrollCodes
     FROM companies WHERE id = @id`,
    { id },
  );
  return (
    row && {
      ...row,
      payRules: JSON.parse(row.payRules),
      payrollCodes: JSON.parse(row.payrollCodes),
    }
  );
}

export function saveCompany(database: Database, company: Company): void {
  database.run(
    `INSERT INTO companies (id, name, time_zone, currency, retention_years, pay_rules, payroll_codes)
     VALUES (@id, @name, @timeZone, @currency, @retentionYears, @payRules, @payrollCodes)
     ON CONFLICT (id) DO UPDATE SET
       name = @name, time_zone = @timeZone, currency = @currency, retention_years = @retentionYears,
       pay_rules = @payRules, payroll_codes = @payrollCodes`,
    {
      ...company,
      payRules: JSON.stringify(company.payRules),
      payrollCodes: JSON.stringify(company.payrollCodes),
    },
  );
}

/** Lists the company's time zone and every zone that one of its people overrides it with. */
export function listTimeZones(database: Database, companyId: string): string[] {
  return database
    .getRows<{ timeZone: string }>(
      `SELECT time_zone AS timeZone FROM companies WHERE id = @companyId
       UNION SELECT time_zone FROM users WHERE company_id = @companyId AND time_zone IS NOT NULL`,
      { companyId },
    )
    .map(({ timeZone }) => timeZone);
}

export function getSitesVersion(database: Database, companyId: string): number {
  return database.getValue('SELECT sites_version FROM companies WHERE id = @companyId', {
    companyId,
  });
}

export function incrementSitesVersion(database: Database, companyId: string): void {
  database.run('UPDATE companies SET sites_version = sites_version + 1 WHERE id = @companyId', {
    companyId,
  });
}

export function countCompanies(database: Database): number {
  return database.getValue('SELECT count(*) FROM companies');
}
