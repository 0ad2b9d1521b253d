import { monthlyTimesheetRoutes } from './monthlyTimesheets';
import { clientRoutes } from './office/company/clients';
import { companyRoutes } from './office/company/company';
import { deviceRoutes } from './office/company/devices';
import { expenseRoutes } from './office/expenses/expenses';
import { importRoutes } from './office/integrations/imports';
import { integrationRoutes } from './office/integrations/integrations';
import { jobReportRoutes } from './office/workOrders/jobReports';
import { liveBoardRoutes } from './office/time/liveBoard';
import { payrollRoutes } from './office/pay/payroll';
import { mileageRateRoutes } from './office/expenses/mileageRates';
import { peopleRoutes } from './office/company/people';
import { posterRoutes } from './office/company/posters';
import { privacyRoutes } from './office/company/privacy';
import { progressRoutes } from './office/progress';
import { reviewRoutes } from './office/time/review';
import { sessionRoutes } from './office/session';
import { siteRoutes } from './office/company/sites';
import { statementRoutes } from './office/billing/statements';
import { timeEntryRoutes } from './office/time/timeEntries';
import { timesheetRoutes } from './office/pay/timesheets';
import { workOrderRoutes } from './office/workOrders/workOrders';
import { workReportRoutes } from './office/billing/workReports';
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
