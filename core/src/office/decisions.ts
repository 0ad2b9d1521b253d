import * as z from 'zod/mini';

/** `errorCode` is null for an item that was decided. */
const decisionResultSchema = z.object({ id: z.string(), errorCode: z.nullable(z.string()) });
export type DecisionResult = z.infer<typeof decisionResultSchema>;

/** The reply of every route that decides several items. */
export const decisionResultsSchema = z.object({ results: z.array(decisionResultSchema) });
export type DecisionResults = z.infer<typeof decisionResultsSchema>;
