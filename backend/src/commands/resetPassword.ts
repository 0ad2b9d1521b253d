import { parseArgs } from 'node:util';
import { newPersonSchema } from '@crewstamp/core/office';
import * as z from 'zod/mini';
import { inviteAdministrator } from '../services/access/passwordLinks';
import { parseInput } from '../services/errors';
import { runWithContext, type Command } from './command';

export const resetPasswordCommand: Command = {
  name: 'reset-password',
  usage: '--email ADDRESS',
  run(settings, args) {
    const { values } = parseArgs({ args, options: { email: { type: 'string' } } });
    const { email } = parseInput(z.pick(newPersonSchema, { email: true }), values);
    return runWithContext(settings, (context) => inviteAdministrator(context, email));
  },
};
