import type { ServerContext } from '@crewstamp/backend/services/context';
import { submitSignOff, uploadSignOffPhoto } from '@crewstamp/backend/services/workOrders/signOffs';
import { parseChecklist, PHOTO_STAGES, toInstant, type SignaturePoint } from '@crewstamp/core';
import { deriveId } from '../../seeding/random';
import { drawRoom } from './roomImage';
import type { DemoEvent, Visit, Workday } from './workday';

/** Older jobs have no sign-off, which keeps seeding quick. */
const FIRST_DAY_OFFSET = -3;

/** A line of shrinking loops. */
const SIGNATURE_STROKE = Array.from({ length: 150 }, (_, index): SignaturePoint => [
  Math.round(130 + index * 4.2 + 45 * Math.cos(index / 3.4)),
  Math.round(200 + index * 0.6 - (140 - index * 0.8) * Math.sin(index / 3.4)),
]);

async function signOffVisit(
  context: ServerContext,
  { caller }: Workday,
  { job, workOrderId, endMs }: Visit,
): Promise<void> {
  const id = deriveId(`${workOrderId}:signOff`, endMs);
  const photos = PHOTO_STAGES.map((stage) => ({ id: deriveId(`${id}:${stage}`, endMs), stage }));
  await submitSignOff(context, caller, {
    id,
    workOrderId,
    at: toInstant(endMs),
    checklist: parseChecklist(job.checklist).map(({ text }) => ({ text, isDone: true })),
    notes: 'We took the empty boxes away for recycling.',
    photos,
    customerName: 'Conor Hayes',
    signature: [SIGNATURE_STROKE],
  });
  for (const photo of photos) {
    await uploadSignOffPhoto(
      context,
      caller,
      { id, photoId: photo.id },
      await drawRoom(photo.stage),
    );
  }
}

/** Signs off the jobs that have a checklist. */
export function planSignOffs(workday: Workday): DemoEvent[] {
  if (workday.dayOffset < FIRST_DAY_OFFSET) return [];
  return workday.visits
    .filter(({ job }) => job.checklist)
    .map((visit) => ({
      atMs: visit.endMs,
      run: (context) => signOffVisit(context, workday, visit),
    }));
}
