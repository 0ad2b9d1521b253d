import { idParamsSchema } from '@crewstamp/core';
import {
  invitationRequestSchema,
  invitationSchema,
  newPersonSchema,
  peopleQuerySchema,
  personChangeSchema,
  personSchema,
} from '@crewstamp/core/office';
import { invitePerson } from '../../../services/access/passwordLinks';
import {
  getPerson,
  listPeople,
  updatePerson,
  upsertPerson,
} from '../../../services/company/people';
import { API_PREFIX, defineRoute, type Route } from '../../route';
import { defineResourceRoutes } from '../resourceRoutes';

export const peopleRoutes: Route[] = [
  ...defineResourceRoutes({
    path: 'people',
    itemName: 'a person',
    itemSchema: personSchema,
    get: getPerson,
    list: { query: peopleQuerySchema, run: listPeople },
    create: { body: newPersonSchema, run: upsertPerson, acceptsCreateOnly: true },
    update: { body: personChangeSchema, run: updatePerson },
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/people/:id/invitation`,
    summary: 'Create a link where a person sets a password',
    access: 'office',
    params: idParamsSchema,
    body: invitationRequestSchema,
    reply: invitationSchema,
    handle: ({ context, caller, params, body }) => invitePerson(context, caller, params.id, body),
  }),
];
