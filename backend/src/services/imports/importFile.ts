import type { ImportErrorCode, ImportReport, ImportResource } from '@crewstamp/core/office';
import type { OfficeCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { ApiError } from '../errors';
import { runTask } from '../tasks/runTask';
import { commitPlan } from './commitPlan';
import type { ImportOptions } from './planImport';

const MAX_PLAN_ATTEMPTS = 4;
const STALE_PLAN_RETRY_SECONDS = 10;
const LIMIT_ERROR_CODES: ImportErrorCode[] = [
  'TooManyRows',
  'TooManyColumns',
  'WorkbookTooLarge',
  'SheetTooLarge',
];

interface ImportOutcome {
  report: ImportReport;
  /** Present when the request is refused. A dry run that finds errors has succeeded. */
  error?: ApiError;
}

function createOutcome(report: ImportReport, isDryRun: boolean): ImportOutcome {
  const [firstError] = report.errors;
  if (!firstError) return { report };
  const isOverLimit = LIMIT_ERROR_CODES.includes(firstError.code);
  if (isDryRun && !isOverLimit) return { report };
  return {
    report: { ...report, created: 0, updated: 0, unchanged: 0 },
    error: new ApiError(isOverLimit ? 'PayloadTooLarge' : 'InvalidInput', {
      message: `Nothing was imported. ${firstError.message}`,
    }),
  };
}

/** Plans the import on a worker thread and commits it. Plans again if records changed in between. */
export async function importFile(
  context: ServerContext,
  caller: OfficeCaller,
  resource: ImportResource,
  file: Buffer,
  options: ImportOptions,
): Promise<ImportOutcome> {
  const owner = { companyId: caller.companyId, progressId: options.progressId };
  for (let attempt = 0; attempt < MAX_PLAN_ATTEMPTS; attempt += 1) {
    const plan = await runTask(context, owner, 'planImport', {
      resource,
      file,
      options,
      caller,
      now: getNow(context),
    });
    if (await commitPlan(context, caller, resource, plan))
      return createOutcome(plan.report, options.dryRun);
  }
  throw new ApiError('Unavailable', {
    message:
      'Nothing was imported, because the records kept changing meanwhile. Retry the request.',
    retryAfterSeconds: STALE_PLAN_RETRY_SECONDS,
  });
}
