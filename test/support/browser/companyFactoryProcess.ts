// The child of companyFactory.ts. Playwright's own loader rejects the backend's JSON imports.
import { runWithContext } from '@crewstamp/backend/commands/command';
import { createCompany } from '@crewstamp/backend/services/company/companies';
import { readSettings } from '@crewstamp/backend/settings';
import type { NewCompany } from '@crewstamp/core/office';

const settings = readSettings(process.env);

process.on('message', async (company: NewCompany) => {
  process.send!(await runWithContext(settings, (context) => createCompany(context, company)));
});
