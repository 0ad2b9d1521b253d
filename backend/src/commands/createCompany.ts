import { parseArgs } from 'node:util';
import { newCompanySchema } from '@crewstamp/core/office';
import * as z from 'zod/mini';
import { createCompany } from '../services/company/companies';
import { parseInput } from '../services/errors';
import { runWithContext, type Command } from './command';

const STRING_OPTION = { type: 'string' } as const;
const { shape } = newCompanySchema;

const optionsSchema = z.object({
  name: shape.name,
  'time-zone': shape.timeZone,
  currency: shape.currency,
  'admin-email': shape.adminEmail,
});

export const createCompanyCommand: Command = {
  name: 'create-company',
  usage: '--name NAME --time-zone ZONE --currency CODE --admin-email ADDRESS',
  run(settings, args) {
    const { values } = parseArgs({
      args,
      options: {
        name: STRING_OPTION,
        'time-zone': STRING_OPTION,
        currency: STRING_OPTION,
        'admin-email': STRING_OPTION,
      },
    });
    const {
      name,
      currency,
      'time-zone': timeZone,
      'admin-email': adminEmail,
    } = parseInput(optionsSchema, values);
    return runWithContext(settings, (context) =>
      createCompany(context, { name, currency, timeZone, adminEmail }),
    );
  },
};
