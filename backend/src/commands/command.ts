import { createContext, type ServerContext } from '../services/context';
import { createExternalServices } from '../services/external';
import type { Settings } from '../settings';

export interface Command {
  name: string;
  /** The arguments, as the usage text shows them. */
  usage: string;
  /** The result is printed as JSON. */
  run(settings: Settings, args: string[]): Promise<object>;
}

export async function runWithContext<Result>(
  settings: Settings,
  run: (context: ServerContext) => Promise<Result>,
): Promise<Result> {
  const context = createContext(settings, createExternalServices(settings));
  try {
    return await run(context);
  } finally {
    context.database.close();
  }
}
