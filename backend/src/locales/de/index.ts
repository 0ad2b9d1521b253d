export { default as access } from './access.json';
export { default as billing } from './billing.json';
export { default as jobReport } from './jobReport.json';
export { default as posters } from './posters.json';
export { default as privacy } from './privacy.json';
export { default as timesheet } from './timesheet.json';
