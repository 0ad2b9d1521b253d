import { readSettings } from '../settings';
import { backupCommand, restoreCommand } from './backup';
import type { Command } from './command';
import { createApiKeyCommand } from './createApiKey';
import { createCompanyCommand } from './createCompany';
import { resetPasswordCommand } from './resetPassword';
import { verifyCommand } from './verify';

const COMMANDS: Command[] = [
  createCompanyCommand,
  createApiKeyCommand,
  resetPasswordCommand,
  backupCommand,
  restoreCommand,
  verifyCommand,
];

async function runCommand([commandName, ...args]: string[]): Promise<void> {
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command) {
    const usageLines = COMMANDS.map(({ name, usage }) => `  npm run admin -- ${name} ${usage}`);
    throw new Error(['Usage:', ...usageLines].join('\n'));
  }
  console.log(JSON.stringify(await command.run(readSettings(process.env), args)));
}

runCommand(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
