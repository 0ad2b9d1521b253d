import type { ReactElement } from 'react';
import { Notice } from './Notice';

/** Renders nothing without a `message`. */
export function ErrorNotice({ message }: { message?: string | null }): ReactElement | null {
  return message ? <Notice tone="error" message={message} /> : null;
}
