import { countCompanies } from '../data/company/companies';
import type { ServerContext } from './context';

/** Throws when the database does not answer. */
export function checkDatabase(context: ServerContext): void {
  countCompanies(context.database);
}
