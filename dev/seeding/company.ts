import { findPersonBy } from '@crewstamp/backend/data/company/people';
import { startSession } from '@crewstamp/backend/services/access/sessions';
import {
  createOperatorCaller,
  type AdministratorCaller,
} from '@crewstamp/backend/services/callers';
import { createCompany } from '@crewstamp/backend/services/company/companies';
import type { ServerContext } from '@crewstamp/backend/services/context';
import { requireRecord } from '@crewstamp/backend/services/errors';
import { updatePerson } from '@crewstamp/backend/services/company/people';
import type { NewCompany } from '@crewstamp/core/office';

/** Creates a company, and resolves to its signed-in administrator. */
export async function createAdministeredCompany(
  context: ServerContext,
  company: NewCompany,
  administrator: { displayName: string; password: string },
): Promise<AdministratorCaller> {
  const { database } = context;
  const { companyId } = await createCompany(context, company);
  const { id } = requireRecord(findPersonBy(database, companyId, 'email', company.adminEmail));
  await updatePerson(context, createOperatorCaller(companyId), id, administrator);
  const { sessionId } = await database.commit(() => startSession(context, { id, companyId }, null));
  return { type: 'Administrator', id, name: administrator.displayName, companyId, sessionId };
}
