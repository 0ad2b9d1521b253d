import * as z from 'zod/mini';
import { signOffContentSchema, type PhotoStage } from '../../signOffs/schemas';

const officeSignOffSchema = z.extend(signOffContentSchema, {
  userId: z.string(),
  userName: z.string(),
  receivedAt: z.string(),
  /** It came from a revoked device, or from a user who was signed out or deactivated. */
  handedOver: z.boolean(),
  /** The ids of the `photos` that the server has not received. */
  missingPhotoIds: z.array(z.string()),
});
export type OfficeSignOff = z.infer<typeof officeSignOffSchema>;

/** One report covers all orders of a job, whoever of the crew signed them off. */
export const jobReportSchema = z.object({
  jobId: z.string(),
  title: z.string(),
  clientName: z.string(),
  siteName: z.string(),
  siteAddress: z.string(),
  startAt: z.string(),
  endAt: z.string(),
  crewNames: z.array(z.string()),
  /** An item is done when any of `signOffs` has it done. */
  checklist: signOffContentSchema.shape.checklist,
  /** Oldest first. Empty until a worker has signed the job off. */
  signOffs: z.array(officeSignOffSchema),
});
export type JobReport = z.infer<typeof jobReportSchema>;

export function listReceivedPhotoIds({ signOffs }: JobReport, stage: PhotoStage): string[] {
  return signOffs.flatMap(({ photos, missingPhotoIds }) =>
    photos
      .filter((photo) => photo.stage === stage && !missingPhotoIds.includes(photo.id))
      .map(({ id }) => id),
  );
}
