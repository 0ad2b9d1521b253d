import {
  resolvePayRules,
  type Company,
  type CompanyChange,
  type NewCompany,
} from '@crewstamp/core/office';
import { findCompany, saveCompany } from '../../data/company/companies';
import { invitePerson } from '../access/passwordLinks';
import { recordAuditEvent } from '../audit';
import { createOperatorCaller, type OfficeCaller } from '../callers';
import type { ServerContext } from '../context';
import { requireRecord } from '../errors';
import { createId } from '../identifiers';
import { writePerson } from './people';

const DEFAULT_RETENTION_YEARS = 6;

export function getCompany(context: ServerContext, { companyId }: { companyId: string }): Company {
  return requireRecord(findCompany(context.database, companyId), 'company');
}

export function updateCompany(
  context: ServerContext,
  caller: OfficeCaller,
  { payRules, payrollCodes, ...settings }: CompanyChange,
): Promise<Company> {
  return context.database.commit(() => {
    const before = getCompany(context, caller);
    const after: Company = {
      ...before,
      ...settings,
      payRules: payRules ? resolvePayRules(payRules, before.payRules) : before.payRules,
      payrollCodes: { ...before.payrollCodes, ...payrollCodes },
    };
    saveCompany(context.database, after);
    recordAuditEvent(context, caller, {
      subject: { type: 'Company', id: after.id, name: after.name },
      before,
      after,
    });
    return after;
  });
}

/** Creates a company and its first administrator, who sets a password at `setupUrl`. */
export async function createCompany(
  context: ServerContext,
  { adminEmail, ...settings }: NewCompany,
): Promise<{ companyId: string; setupUrl: string }> {
  const company: Company = {
    ...settings,
    id: createId(),
    retentionYears: DEFAULT_RETENTION_YEARS,
    payRules: null,
    payrollCodes: {},
  };
  const operator = createOperatorCaller(company.id);
  const administrator = await context.database.commit(() => {
    saveCompany(context.database, company);
    return writePerson(context, operator, undefined, {
      displayName: 'Administrator',
      email: adminEmail,
      role: 'Admin',
    });
  });
  const { setupUrl } = await invitePerson(context, operator, administrator.id, {
    sendEmail: false,
  });
  return { companyId: company.id, setupUrl };
}
