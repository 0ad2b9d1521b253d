import type { Language } from '@crewstamp/core';
import type { ImportQuery, ImportReport, ImportResource } from '@crewstamp/core/office';
import { getRecordsVersion, type RecordsVersion } from '../../data/imports';
import type { OfficeCaller } from '../callers';
import type { TaskContext } from '../tasks/taskContext';
import { ImportError } from './errors';
import { createClientsImporter } from './importers/clients';
import type { Importer, ImporterContext, ImportInput, ImportWrites } from './importers/importer';
import { createPeopleImporter } from './importers/people';
import { createSitesImporter } from './importers/sites';
import { createWorkOrdersImporter } from './importers/workOrders';
import { planRows } from './planRows';
import { readTable } from './reading/readTable';
import type { ImportRecord } from './recordIndex';
import { addIssues, createReport } from './report';

export interface ImportOptions extends ImportQuery {
  /** The language of a new person whose row names none. */
  language: Language;
}

interface ImportRequest {
  resource: ImportResource;
  file: Uint8Array;
  options: ImportOptions;
  caller: OfficeCaller;
  now: string;
}

export interface ImportPlan {
  report: ImportReport;
  /** Absent for a dry run, and when the file has errors or changes nothing. */
  writes?: ImportWrites & { version: RecordsVersion };
}

const IMPORTER_FACTORIES: Record<
  ImportResource,
  (context: ImporterContext) => Importer<ImportInput, ImportRecord>
> = {
  people: createPeopleImporter,
  clients: createClientsImporter,
  sites: createSitesImporter,
  'work-orders': createWorkOrdersImporter,
};

/** A task: reads and validates a file, and prepares what the commit writes. */
export async function planImport(
  { database, reportProgress }: TaskContext,
  { resource, file, options, caller, now }: ImportRequest,
): Promise<ImportPlan> {
  try {
    const table = await readTable(resource, Buffer.from(file), options);
    const importer = IMPORTER_FACTORIES[resource]({
      database,
      caller,
      now,
      table,
      dateOrder: options.dateOrder,
      language: options.language,
    });
    const { report, encodeWrites } = planRows(importer, table, reportProgress);
    if (options.dryRun || !encodeWrites) return { report };
    return {
      report,
      writes: { ...encodeWrites(), version: getRecordsVersion(database, caller.companyId) },
    };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    const report = createReport();
    addIssues(report, [error.issue]);
    return { report };
  }
}
