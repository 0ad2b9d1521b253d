import type { FieldError } from '@crewstamp/core';
import type { IconName } from '../icons/Icon';

/** The props that every controlled field shares. */
export interface FieldProps<Value, ChangedValue = Value> {
  label: string;
  value: Value;
  onChange: (value: ChangedValue) => void;
  /** Translated text, or an error from `validateInput` or the server. */
  error?: string | FieldError | null;
  /** Shown below the field while it has no error. */
  hint?: string;
  isDisabled?: boolean;
}

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

/** `value`, `min` and `max` are `YYYY-MM-DD`. An empty `value` means no date. */
export interface DateFieldProps extends FieldProps<string> {
  min?: string;
  max?: string;
}

/** `value` is `HH:mm` on a 24-hour clock. An empty `value` means no time. */
export type TimeFieldProps = FieldProps<string>;
