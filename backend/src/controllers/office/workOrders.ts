import {
  newWorkOrderSchema,
  officeWorkOrderSchema,
  workOrderChangeSchema,
  workOrdersQuerySchema,
} from '@crewstamp/core/office';
import {
  getWorkOrder,
  listWorkOrders,
  updateWorkOrder,
  upsertWorkOrder,
} from '../../services/workOrders/officeOrders';
import type { Route } from '../route';
import { defineResourceRoutes } from './resourceRoutes';

export const workOrderRoutes: Route[] = defineResourceRoutes({
  path: 'work-orders',
  itemName: 'a work order',
  itemSchema: officeWorkOrderSchema,
  get: getWorkOrder,
  list: { query: workOrdersQuerySchema, run: listWorkOrders },
  create: { body: newWorkOrderSchema, run: upsertWorkOrder },
  update: { body: workOrderChangeSchema, run: updateWorkOrder },
});
