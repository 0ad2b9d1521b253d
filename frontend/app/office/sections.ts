import { auditLogSection } from './auditLog';
import { clientsSection } from './clients';
import { companySection } from './company';
import { deletionRequestsSection } from './deletionRequests';
import { devicesSection } from './devices';
import { importsSection } from './imports';
import { integrationsSection } from './integrations';
import { liveBoardSection } from './liveBoard';
import { officeExpensesSection } from './officeExpenses';
import { payrollSection } from './payroll';
import { peopleSection } from './people';
import { reviewSection } from './review';
import { reportsSection } from './reports';
import { scheduleSection } from './schedule';
import { sitesSection } from './sites';
import { statementsSection } from './statements';
import { timeEntriesSection } from './timeEntries';
import { timesheetsSection } from './timesheets';
import type { SectionGroup } from './shell/section';

/** The drawer, from top to bottom. /office opens the first section. */
export const SECTION_GROUPS: SectionGroup[] = [
  { sections: [liveBoardSection, scheduleSection] },
  {
    headingKey: 'office:groups.time',
    sections: [reviewSection, timesheetsSection, timeEntriesSection],
  },
  {
    headingKey: 'office:groups.money',
    sections: [officeExpensesSection, payrollSection, statementsSection, reportsSection],
  },
  {
    headingKey: 'office:groups.directory',
    sections: [peopleSection, devicesSection, clientsSection, sitesSection, importsSection],
  },
  {
    headingKey: 'office:groups.administration',
    sections: [companySection, integrationsSection, deletionRequestsSection, auditLogSection],
  },
];
