import { compareStrings } from '@crewstamp/core';
import {
  MAX_PREVIEW_LINES,
  UNRESOLVED_TYPES,
  type PayrollLine,
  type PayrollPreview,
  type PayrollTotals,
  type UnresolvedGroup,
} from '@crewstamp/core/office';
import type { Database } from '../../data/database';
import type { DraftBatch } from '../../data/pay/batches';
import { readLinesByPerson } from '../../data/pay/ledger';
import { countUnresolvedByPerson } from '../../data/pay/unresolved';
import type { TaskContext } from '../tasks/taskContext';
import { getRangesByTimeZone } from '../time/entries';
import { acceptsPayrollNumber, partitionLines } from './formats';
import { calculateLinesByPerson, listBatchPayees } from './ledger';
import { addPersonLines, NO_TOTALS } from './totals';

type LinesReview = Omit<PayrollPreview, 'unresolved'>;

function appendUpToLimit<Line>(target: Line[], lines: readonly Line[]): void {
  target.push(...lines.slice(0, MAX_PREVIEW_LINES - target.length));
}

function reviewLines(batch: DraftBatch, linesByPerson: Iterable<PayrollLine[]>): LinesReview {
  const review: Omit<LinesReview, 'firms' | 'firmCount'> = {
    totals: NO_TOTALS,
    adjustmentCount: 0,
    adjustments: [],
    manualLineCount: 0,
    manualLines: [],
    peopleWithoutPayrollNumber: [],
  };
  const totalsByFirm = new Map<string, PayrollTotals>();

  for (const lines of linesByPerson) {
    const { carriedLines, manualLines } = partitionLines(lines, batch.format, batch.settings);
    const adjustments = lines.filter(({ date }) => date < batch.from);
    review.totals = addPersonLines(review.totals, [...carriedLines, ...manualLines]);
    review.adjustmentCount += adjustments.length;
    review.manualLineCount += manualLines.length;
    appendUpToLimit(review.adjustments, adjustments);
    appendUpToLimit(review.manualLines, manualLines);

    const [person] = carriedLines;
    if (person && !acceptsPayrollNumber(batch.format, person.payrollNumber))
      review.peopleWithoutPayrollNumber.push({
        userId: person.userId,
        displayName: person.displayName,
      });

    for (const firm of new Set(lines.flatMap((line) => line.firm ?? []))) {
      const firmLines = lines.filter((line) => line.firm === firm);
      totalsByFirm.set(firm, addPersonLines(totalsByFirm.get(firm) ?? NO_TOTALS, firmLines));
    }
  }

  const firms = Array.from(totalsByFirm, ([firm, totals]) => ({ firm, ...totals }));
  firms.sort((left, right) => compareStrings(left.firm, right.firm));
  return { ...review, firms, firmCount: firms.length };
}

function listUnresolved(
  database: Database,
  { companyId, to, createdAt }: DraftBatch,
): UnresolvedGroup[] {
  const ranges = getRangesByTimeZone(database, companyId, { to });
  return UNRESOLVED_TYPES.map((type) => {
    const people = countUnresolvedByPerson(database, type, {
      companyId,
      to,
      ranges,
      now: createdAt,
    });
    return {
      type,
      count: people.reduce((sum, { count }) => sum + count, 0),
      names: people.map(({ displayName }) => displayName),
    };
  }).filter(({ count }) => count > 0);
}

/** A task. Describes the batch that closing would make now. */
export function buildPayrollPreview(context: TaskContext, draft: DraftBatch): PayrollPreview {
  const payees = listBatchPayees(context.database, draft);
  return {
    ...reviewLines(draft, calculateLinesByPerson(context, { draft, payees })),
    unresolved: listUnresolved(context.database, draft),
  };
}

/** A task. Describes the stored lines of `batch`. */
export function reviewPayrollBatch({ database }: TaskContext, batch: DraftBatch): LinesReview {
  return reviewLines(batch, readLinesByPerson(database, batch.id));
}
