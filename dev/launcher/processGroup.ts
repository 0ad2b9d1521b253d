import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';

const PARENT_POLL_INTERVAL_MS = 250;

export interface ProcessGroup {
  /** Aborts when the group starts to stop. */
  signal: AbortSignal;
  startNode(
    name: string,
    nodeArguments: string[],
    options: Pick<SpawnOptions, 'cwd' | 'env'>,
  ): void;
}

/** Creates a group of child processes that stop together: on a signal, or when one of them exits. */
export function createProcessGroup(): ProcessGroup {
  const controller = new AbortController();
  const children: ChildProcess[] = [];

  function stopProcesses(): void {
    if (controller.signal.aborted) return;
    controller.abort();
    for (const child of children) child.kill();
  }
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(event, stopProcesses);

  // npm passes SIGTERM to its shell, and dash exits without passing it on.
  const parentId = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentId) stopProcesses();
  }, PARENT_POLL_INTERVAL_MS).unref();

  return {
    signal: controller.signal,
    startNode(name, nodeArguments, { cwd, env }) {
      const child = spawn(process.execPath, nodeArguments, {
        cwd,
        env: { ...process.env, ...env },
        stdio: ['ignore', 'inherit', 'inherit'],
      });
      children.push(child);
      child.once('exit', (exitCode, signal) => {
        if (controller.signal.aborted) return;
        console.error(`${name} exited with ${signal ?? `code ${exitCode}`}.`);
        process.exitCode = 1;
        stopProcesses();
      });
    },
  };
}
