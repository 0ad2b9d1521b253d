import type { Schema } from '@crewstamp/core';
import * as z from 'zod/mini';
import { ApiError, parseInput } from '../services/errors';

/** Above the size of a sign-off with the longest checklist and signature. */
const MAX_VALUE_COUNT = 25_000;

/** Iterative, because a body can be nested deeper than the call stack. */
function hasTooManyValues(body: unknown): boolean {
  const values = [body];
  for (const value of values) {
    if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) continue;
    const children = Object.values(value);
    if (values.length + children.length > MAX_VALUE_COUNT) return true;
    values.push(...children);
  }
  return false;
}

/** Like `parseInput`. Listing every error of a 1 MB body can take hundreds of megabytes. */
export function parseBody<Body>(schema: Schema<Body>, body: unknown): Body {
  // `validate` stops at the first invalid item of a list, and builds no error.
  if (hasTooManyValues(body) && !z.validate(schema, body)) {
    throw new ApiError('PayloadTooLarge', {
      message: `The request body exceeds the limit of ${MAX_VALUE_COUNT.toLocaleString('en')} values.`,
    });
  }
  return parseInput(schema, body);
}
