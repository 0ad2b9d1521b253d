import {
  clientChangeSchema,
  listQuerySchema,
  newClientSchema,
  officeClientSchema,
} from '@crewstamp/core/office';
import {
  getClient,
  listClients,
  updateClient,
  upsertClient,
} from '../../../services/company/clients';
import type { Route } from '../../route';
import { defineResourceRoutes } from '../resourceRoutes';

export const clientRoutes: Route[] = defineResourceRoutes({
  path: 'clients',
  itemName: 'a client',
  itemSchema: officeClientSchema,
  get: getClient,
  list: { query: listQuerySchema, run: listClients },
  create: { body: newClientSchema, run: upsertClient, acceptsCreateOnly: true },
  update: { body: clientChangeSchema, run: updateClient },
});
