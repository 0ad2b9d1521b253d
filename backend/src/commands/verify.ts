import { parseArgs } from 'node:util';
import { verifyDataDirectory } from '../services/verification/verifyData';
import type { Command } from './command';

export const verifyCommand: Command = {
  name: 'verify',
  usage: '',
  async run(settings, args) {
    // Refuses any argument, so that `verify DIR` is not taken for a check of DIR.
    parseArgs({ args });
    const report = await verifyDataDirectory(settings.dataDirectory);
    if (!report.ok) process.exitCode = 1;
    return report;
  },
};
