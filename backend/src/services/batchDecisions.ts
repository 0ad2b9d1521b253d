import type { DecisionResult } from '@crewstamp/core/office';
import { ApiError } from './errors';

/** Decides each item on its own, so that a refusal of one does not affect the others. */
export function decideEachItem<Item extends { id: string }>(
  items: readonly Item[],
  decideItem: (item: Item) => Promise<unknown>,
): Promise<DecisionResult[]> {
  return Promise.all(
    items.map(async (item) => {
      try {
        await decideItem(item);
        return { id: item.id, errorCode: null };
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        return { id: item.id, errorCode: error.code };
      }
    }),
  );
}
