import { monthlyTimesheetRoutes } from './monthlyTimesheets';
import { clientRoutes } from './office/clients';
import { companyRoutes } from './office/company';
import { deviceRoutes } from './office/devices';
import { expenseRoutes } from './office/expenses';
import { importRoutes } from './office/imports';
import { integrationRoutes } from './office/integrations';
import { jobReportRoutes } from './office/jobReports';
import { liveBoardRoutes } from './office/liveBoard';
import { payrollRoutes } from './office/payroll';
import { mileageRateRoutes } from './office/mileageRates';
import { peopleRoutes } from './office/people';
import { posterRoutes } from './office/posters';
import { privacyRoutes } from './office/privacy';
import { progressRoutes } from './office/progress';
import { reviewRoutes } from './office/review';
import { sessionRoutes } from './office/session';
import { siteRoutes } from './office/sites';
import { statementRoutes } from './office/statements';
import { timeEntryRoutes } from './office/timeEntries';
import { timesheetRoutes } from './office/timesheets';
import { workOrderRoutes } from './office/workOrders';
import { workReportRoutes } from './office/workReports';
import { fontRoutes } from './pages/fonts';
import { passwordPageRoutes } from './pages/password';
import { signInPageRoutes } from './pages/signIn';
import { accessRoutes } from './phone/access';
import { phoneExpenseRoutes } from './phone/expenses';
import { meRoutes } from './phone/me';
import { signOffRoutes } from './phone/signOffs';
import { phoneSiteRoutes } from './phone/sites';
import { timeRoutes } from './phone/time';
import { phoneWorkOrderRoutes } from './phone/workOrders';
import type { Route } from './route';
import { tileRoutes } from './tiles';

/** Every route of the server. Express matches in order, so the most frequent come first. */
export const ROUTES: readonly Route[] = [
  ...timeRoutes,
  ...meRoutes,
  ...phoneSiteRoutes,
  ...phoneWorkOrderRoutes,
  ...phoneExpenseRoutes,
  ...signOffRoutes,
  ...tileRoutes,
  ...accessRoutes,
  ...signInPageRoutes,
  ...passwordPageRoutes,
  ...fontRoutes,
  ...sessionRoutes,
  ...companyRoutes,
  ...peopleRoutes,
  ...deviceRoutes,
  ...clientRoutes,
  ...siteRoutes,
  ...posterRoutes,
  ...timeEntryRoutes,
  ...timesheetRoutes,
  ...payrollRoutes,
  ...monthlyTimesheetRoutes,
  ...reviewRoutes,
  ...importRoutes,
  ...progressRoutes,
  ...workOrderRoutes,
  ...jobReportRoutes,
  ...liveBoardRoutes,
  ...expenseRoutes,
  ...mileageRateRoutes,
  ...statementRoutes,
  ...workReportRoutes,
  ...privacyRoutes,
  ...integrationRoutes,
];
