import { countEntryMinutes, MINUTE_MS } from '@crewstamp/core';
import { formatISO } from 'date-fns/formatISO';
import { useState } from 'react';
import type { DateFieldProps, TimeFieldProps } from '../../../components/forms/types';
import { usePunchFlow } from '../../../contexts/PunchFlowContext';
import { validateClaimedEnd } from '../../../services/time/claimedEnd';
import { useClockActions } from './clock';
import { useCurrentTime } from '../useTimeSelector';

interface ClaimedEndForm {
  dateField: Omit<DateFieldProps, 'label'>;
  timeField: Omit<TimeFieldProps, 'label'>;
  /** The length that the entry will have. Null while the input is invalid. */
  entryMinutes: number | null;
  submit(): void;
}

function formatLocalDate(timeMs: number): string {
  return formatISO(timeMs, { representation: 'date' });
}

/** The form that closes a forgotten entry, which began at `startAt`. */
export function useClaimedEndForm(startAt: string): ClaimedEndForm {
  const { runPunch } = usePunchFlow();
  const { clockOutForgotten } = useClockActions();
  const nowMs = useCurrentTime(MINUTE_MS);
  const startDate = formatLocalDate(Date.parse(startAt));
  const [date, setDate] = useState(startDate);
  const [time, setTime] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const end = validateClaimedEnd({ date, time }, startAt, nowMs);
  const errors = wasSubmitted && !end.isValid ? end.fields : {};

  return {
    dateField: {
      value: date,
      onChange: setDate,
      error: errors.date,
      min: startDate,
      max: formatLocalDate(nowMs),
    },
    timeField: { value: time, onChange: setTime, error: errors.time },
    entryMinutes: end.isValid ? countEntryMinutes(startAt, end.value) : null,
    submit() {
      setWasSubmitted(true);
      if (end.isValid) void runPunch(() => clockOutForgotten(end.value));
    },
  };
}
