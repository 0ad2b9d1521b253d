import { reasonSchema, validateInput, type FieldError } from '@crewstamp/core';
import { useState } from 'react';

interface ReasonField {
  fieldProps: { value: string; onChange: (text: string) => void; error?: FieldError };
  /** Calls `onSubmit` when the reason is valid. Errors show only after the first call. */
  submitReason: () => void;
}

export function useReasonField(onSubmit: (reason: string) => void): ReasonField {
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const result = validateInput(reasonSchema, text);
  return {
    fieldProps: {
      value: text,
      onChange: setText,
      error: wasSubmitted && !result.isValid ? result.fields.body : undefined,
    },
    submitReason() {
      setWasSubmitted(true);
      if (result.isValid) onSubmit(result.value);
    },
  };
}
