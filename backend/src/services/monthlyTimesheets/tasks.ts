import type { Language } from '@crewstamp/core';
import type { Person } from '@crewstamp/core/office';
import { selectAllPeople } from '../../data/company/people';
import { listEntriesByExtent } from '../../data/time/entries';
import { renderMonthlyTimesheetPdf } from '../../views/pdf/monthlyTimesheet';
import { getTranslator } from '../i18n';
import type { TaskContext } from '../tasks/taskContext';
import {
  getRangeOfMonth,
  readMonthlyTimesheet,
  type TimesheetSubject,
} from './readMonthlyTimesheet';

/** Runs on a task thread. */
export function renderMonthlyTimesheet(
  { database }: TaskContext,
  {
    subject,
    language,
    createdAt,
  }: { subject: TimesheetSubject; language: Language; createdAt: string },
): Promise<Uint8Array> {
  return renderMonthlyTimesheetPdf(readMonthlyTimesheet(database, subject), {
    t: getTranslator(language),
    language,
    createdAt,
  });
}

/** Runs on a task thread. Includes people who have since been deactivated. */
export function listPeopleWithEntries(
  { database }: TaskContext,
  { company, month }: Omit<TimesheetSubject, 'person'>,
): Person[] {
  return selectAllPeople(database, company.id).filter((person) => {
    const range = getRangeOfMonth({ company, person, month });
    return listEntriesByExtent(database, person.id, range).some(
      ({ startAt }) => startAt >= range.from && startAt < range.to,
    );
  });
}
