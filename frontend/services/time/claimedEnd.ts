import { toInstant, type ValidationResult } from '@crewstamp/core';

export interface ClaimedEndInput {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

/** Reads the end of a forgotten entry in the phone's time zone. It must lie in (`startAt`, `nowMs`]. */
export function validateClaimedEnd(
  { date, time }: ClaimedEndInput,
  startAt: string,
  nowMs: number,
): ValidationResult<string> {
  if (date === '') return { isValid: false, fields: { date: { code: 'Required' } } };
  if (time === '') return { isValid: false, fields: { time: { code: 'Required' } } };
  const endMs = Date.parse(`${date}T${time}:00`);
  if (Number.isNaN(endMs)) return { isValid: false, fields: { date: { code: 'InvalidDate' } } };
  if (endMs > nowMs) return { isValid: false, fields: { time: { code: 'InFuture' } } };
  if (endMs <= Date.parse(startAt))
    return { isValid: false, fields: { time: { code: 'EndBeforeStart' } } };
  return { isValid: true, value: toInstant(endMs) };
}
