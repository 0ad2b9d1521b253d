import { fork } from 'node:child_process';
import { once } from 'node:events';
import { PROJECT_DIRECTORY } from '../project';
import type { TestServer } from '../servers/testServer';

interface CompanyFactory extends Pick<TestServer, 'runCreateCompany'> {
  stop(): Promise<void>;
}

/** Creates companies one at a time in one process, which saves each test a start of `admin`. */
export function startCompanyFactory(environment: Record<string, string>): CompanyFactory {
  const child = fork('test/support/browser/companyFactoryProcess.ts', {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    execArgv: ['--import', 'tsx'],
  });
  const exitController = new AbortController();
  child.once('exit', (code) =>
    exitController.abort(new Error(`The company factory exited with code ${code}`)),
  );

  return {
    async runCreateCompany(company) {
      child.send(company);
      const [result] = await once(child, 'message', { signal: exitController.signal });
      return result;
    },
    async stop() {
      if (child.kill()) await once(child, 'exit');
    },
  };
}
