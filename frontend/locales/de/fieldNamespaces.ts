import clock from './clock.json';
import common from './common.json';
import expenses from './expenses.json';
import settings from './settings.json';
import workOrders from './workOrders.json';

export default { clock, common, expenses, settings, workOrders };
