import { parseArgs } from 'node:util';
import { idSchema } from '@crewstamp/core';
import * as z from 'zod/mini';
import { createApiKey } from '../services/access/apiKeys';
import { createOperatorCaller } from '../services/callers';
import { getCompany } from '../services/company/companies';
import { parseInput } from '../services/errors';
import { runWithContext, type Command } from './command';

export const createApiKeyCommand: Command = {
  name: 'create-api-key',
  usage: '--company ID',
  run(settings, args) {
    const { values } = parseArgs({ args, options: { company: { type: 'string' } } });
    const { company: companyId } = parseInput(z.object({ company: idSchema }), values);
    return runWithContext(settings, async (context) => {
      const operator = createOperatorCaller(getCompany(context, { companyId }).id);
      const { key } = await createApiKey(context, operator, {
        name: 'Command line',
        access: 'ReadWrite',
      });
      return { key };
    });
  },
};
