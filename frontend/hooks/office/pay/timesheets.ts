import { acknowledgementSchema, type Acknowledgement } from '@crewstamp/core';
import {
  cleanApprovalReplySchema,
  timesheetSchema,
  type CleanApproval,
  type CleanApprovalReply,
} from '@crewstamp/core/office';
import { createResourceHooks, getRecordPath } from '../api/createResourceHooks';
import { PAYROLL_TIMEOUT_MS } from './payroll';
import { useOfficeMutation, type Mutation } from '../api/requests';

export const { useList: useTimesheets } = createResourceHooks('timesheets', timesheetSchema);

export function useApproveClean(progressId?: string): Mutation<CleanApprovalReply, CleanApproval> {
  return useOfficeMutation(cleanApprovalReplySchema, (data) => ({
    method: 'POST',
    url: 'timesheets/approve-clean',
    params: { progressId },
    data,
    timeout: PAYROLL_TIMEOUT_MS,
  }));
}

/** `entryId` is the entry after the gap. */
export function useMarkTravel(entryId: string): Mutation<Acknowledgement, boolean> {
  return useOfficeMutation(acknowledgementSchema, (isTravel) => ({
    method: 'PUT',
    url: `${getRecordPath('time-entries', entryId)}/travel`,
    data: { isTravel },
  }));
}
