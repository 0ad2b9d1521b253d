import { companyChangeSchema, companySchema } from '@crewstamp/core/office';
import { getCompany, updateCompany } from '../../../services/company/companies';
import { API_PREFIX, defineRoute, type Route } from '../../route';

const path = `${API_PREFIX}/company`;

export const companyRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path,
    summary: "Get the company's settings",
    access: 'office',
    reply: companySchema,
    handle: ({ context, caller }) => getCompany(context, caller),
  }),
  defineRoute({
    method: 'patch',
    path,
    summary: "Change the company's settings",
    access: 'office',
    body: companyChangeSchema,
    reply: companySchema,
    handle: ({ context, caller, body }) => updateCompany(context, caller, body),
  }),
];
