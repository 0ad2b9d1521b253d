import type { Language } from '@crewstamp/core';
import { getCompany } from '../company/companies';
import { getNow, type ServerContext } from '../context';
import { ApiError } from '../errors';
import { getPerson } from '../company/people';
import { runTask } from '../tasks/runTask';
import type { TaskContext } from '../tasks/taskContext';
import { streamZip, type ZipEntry } from '../zip';
import type { TimesheetSubject } from './readMonthlyTimesheet';

/** Keeps a file name below the 255 bytes that file systems allow. */
const MAX_NAME_PART_LENGTH = 50;
const ID_SUFFIX_LENGTH = 8;

interface TimesheetRequest {
  companyId: string;
  month: string;
  language: Language;
}

/** The end of the id distinguishes people of the same name. */
function getFileName({ person, month }: TimesheetSubject): string {
  const words =
    person.displayName.slice(0, MAX_NAME_PART_LENGTH).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[month, ...words, person.id.slice(-ID_SUFFIX_LENGTH)].join('-')}.pdf`;
}

function createFile(
  context: ServerContext,
  subject: TimesheetSubject,
  language: Language,
): ZipEntry {
  const input = { subject, language, createdAt: getNow(context) };
  return {
    name: getFileName(subject),
    readContent: () =>
      runTask(context, { companyId: subject.company.id }, 'renderMonthlyTimesheet', input),
  };
}

export async function getMonthlyTimesheet(
  context: ServerContext,
  request: TimesheetRequest,
  userId: string,
): Promise<{ fileName: string; pdf: Buffer }> {
  const subject = {
    company: getCompany(context, request),
    person: getPerson(context, request, userId),
    month: request.month,
  };
  const file = createFile(context, subject, request.language);
  return { fileName: file.name, pdf: Buffer.from(await file.readContent()) };
}

/** Each PDF is its own task, so other tasks can run in between and a cancelled download stops the work. */
export async function streamMonthlyTimesheets(
  context: ServerContext,
  request: TimesheetRequest,
  reportProgress: TaskContext['reportProgress'],
): Promise<AsyncIterable<Uint8Array>> {
  const { month, language } = request;
  const company = getCompany(context, request);
  const people = await runTask(context, request, 'listPeopleWithEntries', { company, month });
  if (people.length === 0)
    throw new ApiError('NotFound', { message: `Nobody has a time entry in ${month}.` });
  return streamZip(
    people.map((person) => createFile(context, { company, person, month }, language)),
    reportProgress,
  );
}
