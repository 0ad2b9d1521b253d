export { default as clock } from './clock.json';
export { default as common } from './common.json';
export { default as expenses } from './expenses.json';
export { default as settings } from './settings.json';
export { default as workOrders } from './workOrders.json';
