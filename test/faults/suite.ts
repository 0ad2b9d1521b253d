export interface SuiteOptions {
  /** The first seed. A suite that needs several counts up from it. */
  seed: number;
  operationCount: number;
  killCount: number;
  workerCount: number;
}

export interface FaultSuite {
  name: string;
  /** Prints its figures, and resolves to one message per failure. */
  run(options: SuiteOptions): Promise<string[]>;
}

export function printCount(count: number, label: string): void {
  console.log(`${count.toLocaleString('en').padStart(11)}  ${label}`);
}
