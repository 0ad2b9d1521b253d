import { acknowledgementSchema, type CorrectedTime, type EntryTimes } from '@crewstamp/core';
import {
  decisionResultsSchema,
  reviewItemSchema,
  type DecisionResult,
  type ReviewDecision,
  type ReviewItem,
  type SeenReviewItem,
} from '@crewstamp/core/office';
import { createResourceHooks, getRecordPath } from '../api/createResourceHooks';
import { useOfficeMutation } from '../api/requests';
import { useEntryActions } from './timeEntries';

const PATH = 'review-items';

interface ReviewActions {
  decideItem(item: ReviewItem, decision: ReviewDecision): Promise<unknown>;
  decideItems(items: ReviewItem[], decision: ReviewDecision): Promise<DecisionResult[]>;
  /** Accepts a flagged entry or a request with `time` in place of its own. */
  amendItem(item: ReviewItem, time: CorrectedTime): Promise<unknown>;
}

export const { useList: useReviewItems } = createResourceHooks(PATH, reviewItemSchema);

function toSeenItem({ id, kind, entry }: ReviewItem): SeenReviewItem {
  return { id, kind, version: entry?.version };
}

export function useReviewActions(): ReviewActions {
  const { amendEntry } = useEntryActions();
  const single = useOfficeMutation(
    acknowledgementSchema,
    (request: { url: string; data: object }) => ({
      method: 'POST',
      ...request,
    }),
  );
  const batch = useOfficeMutation(decisionResultsSchema, (data: object) => ({
    method: 'POST',
    url: `${PATH}/decisions`,
    data,
  }));

  return {
    decideItem: (item, decision) =>
      single.mutateAsync({ url: `${PATH}/decision`, data: { item: toSeenItem(item), decision } }),
    decideItems: async (items, decision) =>
      (await batch.mutateAsync({ items: items.map(toSeenItem), decision })).results,
    amendItem(item, time) {
      if (item.kind === 'Entry') return amendEntry(toSeenItem(item), time);
      return single.mutateAsync({
        url: `${getRecordPath('correction-requests', item.id)}/amend`,
        data: { ...time, version: item.entry?.version },
      });
    },
  };
}

export function canAccept({
  entry,
  request,
  rejectReason,
  overlappingEntries,
}: ReviewItem): boolean {
  if (request) return request.wasAbsent || overlappingEntries.length === 0;
  return entry ? entry.endAt !== null : rejectReason !== 'Malformed';
}

/** An Out without an In is proposed to start where the preceding entry ended. */
export function getProposedTimes({
  request,
  entry,
  precedingEntry,
}: ReviewItem): EntryTimes | null {
  return request ?? (entry && { ...entry, startAt: precedingEntry?.endAt ?? entry.startAt });
}
