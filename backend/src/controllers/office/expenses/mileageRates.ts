import { idParamsSchema, mileageRateSchema, newMileageRateSchema } from '@crewstamp/core';
import { createPageSchema } from '@crewstamp/core/office';
import {
  listMileageRates,
  removeMileageRate,
  upsertMileageRate,
} from '../../../services/expenses/mileageRates';
import { API_PREFIX, defineRoute, type Route } from '../../route';

export const mileageRateRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/mileage-rates`,
    summary: 'List all mileage rates, latest first',
    access: 'office',
    reply: createPageSchema(mileageRateSchema),
    handle: ({ context, caller }) => ({
      items: listMileageRates(context, caller),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/mileage-rates`,
    summary: 'Add a mileage rate, or replace the one with the same validFrom',
    access: 'office',
    body: newMileageRateSchema,
    reply: mileageRateSchema,
    status: 201,
    handle: ({ context, caller, body }) => upsertMileageRate(context, caller, body),
  }),
  defineRoute({
    method: 'delete',
    path: `${API_PREFIX}/mileage-rates/:id`,
    summary: 'Delete a mileage rate',
    access: 'office',
    params: idParamsSchema,
    handle: ({ context, caller, params }) => removeMileageRate(context, caller, params.id),
  }),
];
