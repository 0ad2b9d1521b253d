import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { systemClock } from '../clock';
import { PROJECT_DIRECTORY } from '../project';
import { startInfrastructure, type ServerOptions, type TestServer } from './testServer';
import { waitUntil } from '../waitUntil';

const MAIN_ARGUMENTS = ['--heap-growing-percent=100', 'backend/dist/main.js'];
const ADMIN_PATH = 'backend/dist/admin.js';

interface ServerProcessOptions extends ServerOptions {
  /** The server logs to this file instead of to `logLines`, so that this process reads none of it. */
  logFilePath?: string;
}

export interface ServerProcess extends TestServer {
  logLines: string[];
  /** Resolves to the newest of `logLines` that contains `text`, parsed. */
  waitForLogRecord<LogRecord>(text: string): Promise<LogRecord>;
  getProcessId(): number;
  /** Runs an `admin` command and resolves to its JSON output. Rejects with `code` and `stderr`. */
  runAdminCommand<Output>(args: string[], environment?: Record<string, string>): Promise<Output>;
  /** Resolves to the exit code, which is null when the signal ended the process. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
  /** Starts a stopped server again, with the same `url` and data. */
  start(): Promise<void>;
}

function findPort(logLines: string[]): number | undefined {
  const line = logLines.find((candidate) => candidate.includes('"msg":"listening"'));
  return line && JSON.parse(line).address.port;
}

function waitForPort(child: ChildProcess, logLines: string[]): Promise<number> {
  return new Promise((resolve, reject) => {
    child.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
    createInterface(child.stdout!).on('line', (line) => {
      logLines.push(line);
      const port = findPort([line]);
      if (port) resolve(port);
    });
  });
}

/** Starts the server's build in a child process, on a database file and the system clock. */
export async function startServerProcess(
  options: ServerProcessOptions = {},
): Promise<ServerProcess> {
  const infrastructure = await startInfrastructure(options);
  const processOptions = {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, LOG_LEVEL: 'info', ...infrastructure.environment },
  };
  const logLines: string[] = [];
  let child: ChildProcess;

  async function start(): Promise<void> {
    const { logFilePath } = options;
    const stdout = logFilePath ? openSync(logFilePath, 'w') : 'pipe';
    child = spawn(process.execPath, MAIN_ARGUMENTS, {
      ...processOptions,
      stdio: ['ignore', stdout, 'inherit'],
    });
    if (stdout !== 'pipe') closeSync(stdout);
    const port = await (logFilePath
      ? waitUntil(() => findPort(readFileSync(logFilePath, 'utf8').split('\n')))
      : waitForPort(child, logLines));
    infrastructure.proxy.setUpstreamUrl(`http://127.0.0.1:${port}`);
  }

  async function stop(signal: NodeJS.Signals): Promise<number | null> {
    if (child.kill(signal)) await once(child, 'close');
    return child.exitCode;
  }

  async function runAdminCommand<Output>(args: string[], environment = {}): Promise<Output> {
    const allArguments = [ADMIN_PATH, ...args];
    const { stdout } = await promisify(execFile)(process.execPath, allArguments, {
      ...processOptions,
      env: { ...processOptions.env, ...environment },
    });
    return JSON.parse(stdout);
  }

  await start().catch(async (error: unknown) => {
    await infrastructure.close();
    throw error;
  });
  return {
    ...infrastructure,
    clock: systemClock,
    logLines,
    waitForLogRecord: async (text) =>
      JSON.parse(await waitUntil(() => logLines.findLast((line) => line.includes(text)))),
    getProcessId: () => child.pid!,
    start,
    stop,
    runAdminCommand,
    runCreateCompany: ({ name, timeZone, currency, adminEmail }) =>
      runAdminCommand([
        'create-company',
        `--name=${name}`,
        `--time-zone=${timeZone}`,
        `--currency=${currency}`,
        `--admin-email=${adminEmail}`,
      ]),
    runCreateApiKey: (companyId) => runAdminCommand(['create-api-key', '--company', companyId]),
    async close() {
      await stop('SIGKILL');
      await infrastructure.close();
    },
  };
}
