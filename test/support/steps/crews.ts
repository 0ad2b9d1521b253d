import type { NewJob } from '@crewstamp/core/office';
import type { TestCompany } from '../company';
import { readBody } from '../httpClient';
import { createScheduleClient } from './schedule';

interface Identified {
  id: string;
}

export interface CrewJob {
  id: string;
  getOrderId(person: Identified): string;
  /** The fields that make a punch a crew punch for `member`. */
  getPunchFields(member: Identified): { memberId: string; workOrderId: string };
}

/** Plans a job that `lead` leads. Its window defaults to that of `JOB_DEFAULTS`. */
export async function createCrewJob(
  company: TestCompany,
  site: Identified,
  lead: Identified,
  members: Identified[],
  overrides: Partial<NewJob> = {},
): Promise<CrewJob> {
  const assigneeIds = [lead, ...members].map(({ id }) => id);
  const schedule = createScheduleClient(company, site, lead);
  const job = await readBody(schedule.postJob({ assigneeIds, leadId: lead.id, ...overrides }));
  const getOrderId = ({ id }: Identified): string =>
    job.orders.find(({ assigneeId }) => assigneeId === id)!.id;
  return {
    id: job.id,
    getOrderId,
    getPunchFields: (member) => ({ memberId: member.id, workOrderId: getOrderId(member) }),
  };
}
