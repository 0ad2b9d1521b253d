import {
  priceMinutes,
  sumByCurrency,
  type Company,
  type WorkFigures,
  type WorkReport,
  type WorkReportQuery,
} from '@crewstamp/core/office';
import {
  listGroupNames,
  sumApprovedExpenses,
  sumApprovedTime,
  sumPlannedTime,
  sumWorkedTime,
} from '../../data/billing/workTotals';
import { buildBillingScope } from './billingScope';
import type { TaskContext } from '../tasks/taskContext';

const QUERY_COUNT = 4;

function sumFigures(parts: Partial<WorkFigures>[]): WorkFigures {
  const sumMinutes = (name: keyof WorkFigures & `${string}Minutes`): number =>
    parts.reduce((sum, part) => sum + (part[name] ?? 0), 0);
  return {
    plannedMinutes: sumMinutes('plannedMinutes'),
    workedMinutes: sumMinutes('workedMinutes'),
    approvedMinutes: sumMinutes('approvedMinutes'),
    unratedMinutes: sumMinutes('unratedMinutes'),
    billableValue: sumByCurrency(parts.flatMap((part) => part.billableValue ?? [])),
    expenses: sumByCurrency(parts.flatMap((part) => part.expenses ?? [])),
  };
}

/** A task: sums planned, worked and approved time and expenses by client, site or person. */
export function buildWorkReport(
  { database, reportProgress }: TaskContext,
  { company, query }: { company: Company; query: WorkReportQuery },
): WorkReport {
  const filter = { ...buildBillingScope(database, company, query), groupBy: query.groupBy };
  const partsByGroupId = new Map<string | null, Partial<WorkFigures>[]>();
  function addPart(groupId: string | null, part: Partial<WorkFigures>): void {
    const parts = partsByGroupId.get(groupId) ?? [];
    parts.push(part);
    partsByGroupId.set(groupId, parts);
  }

  reportProgress(0, QUERY_COUNT);
  for (const { groupId, ...money } of sumApprovedExpenses(database, filter))
    addPart(groupId, { expenses: [money] });
  reportProgress(1, QUERY_COUNT);
  for (const { groupId, minutes } of sumPlannedTime(database, filter))
    addPart(groupId, { plannedMinutes: minutes });
  reportProgress(2, QUERY_COUNT);
  for (const { groupId, minutes } of sumWorkedTime(database, filter))
    addPart(groupId, { workedMinutes: minutes });
  reportProgress(3, QUERY_COUNT);
  for (const { groupId, minutes, hourlyRateMinor, currency } of sumApprovedTime(database, filter)) {
    const value =
      hourlyRateMinor === null
        ? { unratedMinutes: minutes }
        : { billableValue: [{ amountMinor: priceMinutes(minutes, hourlyRateMinor), currency }] };
    addPart(groupId, { approvedMinutes: minutes, ...value });
  }

  const items = [...listGroupNames(database, filter), { id: null, name: null }]
    .flatMap((group) => {
      const parts = partsByGroupId.get(group.id);
      return parts ? { ...group, ...sumFigures(parts) } : [];
    })
    .sort((left, right) => right.workedMinutes - left.workedMinutes);
  return { items, total: sumFigures(items) };
}
