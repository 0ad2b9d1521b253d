import path from 'node:path';
import { parseArgs } from 'node:util';
import { createBackup, restoreBackup } from '../services/backups/backups';
import type { Command } from './command';

function parseDirectory(args: string[]): string {
  const { positionals } = parseArgs({ args, allowPositionals: true });
  const [directory] = positionals;
  if (!directory || positionals.length > 1) throw new Error('Expected exactly one argument: DIR.');
  return path.resolve(directory);
}

export const backupCommand: Command = {
  name: 'backup',
  usage: 'DIR',
  run: (settings, args) => createBackup(settings.dataDirectory, parseDirectory(args)),
};

export const restoreCommand: Command = {
  name: 'restore',
  usage: 'DIR',
  run: (settings, args) => restoreBackup(parseDirectory(args), settings.dataDirectory),
};
