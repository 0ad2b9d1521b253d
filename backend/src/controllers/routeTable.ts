import { healthRoutes } from './health';
import { monthlyTimesheetRoutes } from './monthlyTimesheets';
import { statementRoutes } from './office/billing/statements';
import { workReportRoutes } from './office/billing/workReports';
import { auditLogRoutes } from './office/company/auditLog';
import { clientRoutes } from './office/company/clients';
import { companyRoutes } from './office/company/company';
import { deviceRoutes } from './office/company/devices';
import { peopleRoutes } from './office/company/people';
import { posterRoutes } from './office/company/posters';
import { privacyRoutes } from './office/company/privacy';
import { siteRoutes } from './office/company/sites';
import { expenseRoutes } from './office/expenses/expenses';
import { mileageRateRoutes } from './office/expenses/mileageRates';
import { apiKeyRoutes } from './office/integrations/apiKeys';
import { changeRoutes } from './office/integrations/changes';
import { importRoutes } from './office/integrations/imports';
import { webhookRoutes } from './office/integrations/webhooks';
import { payrollRoutes } from './office/pay/payroll';
import { timesheetRoutes } from './office/pay/timesheets';
import { progressRoutes } from './office/progress';
import { sessionRoutes } from './office/session';
import { liveBoardRoutes } from './office/time/liveBoard';
import { reviewRoutes } from './office/time/review';
import { timeEntryRoutes } from './office/time/timeEntries';
import { jobReportRoutes } from './office/workOrders/jobReports';
import { workOrderRoutes } from './office/workOrders/workOrders';
import { openApiRoutes } from './openApi';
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
  ...healthRoutes,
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
  ...auditLogRoutes,
  ...apiKeyRoutes,
  ...webhookRoutes,
  ...changeRoutes,
  ...openApiRoutes,
];
