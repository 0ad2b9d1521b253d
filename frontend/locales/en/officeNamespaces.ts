import auditLog from './auditLog.json';
import clients from './clients.json';
import company from './company.json';
import deletionRequests from './deletionRequests.json';
import devices from './devices.json';
import imports from './imports.json';
import integrations from './integrations.json';
import liveBoard from './liveBoard.json';
import office from './office.json';
import officeExpenses from './officeExpenses.json';
import payroll from './payroll.json';
import people from './people.json';
import review from './review.json';
import reports from './reports.json';
import schedule from './schedule.json';
import sites from './sites.json';
import statements from './statements.json';
import timeEntries from './timeEntries.json';
import timesheets from './timesheets.json';

export default {
  auditLog,
  clients,
  company,
  deletionRequests,
  devices,
  imports,
  integrations,
  liveBoard,
  office,
  officeExpenses,
  payroll,
  people,
  review,
  reports,
  schedule,
  sites,
  statements,
  timeEntries,
  timesheets,
};
