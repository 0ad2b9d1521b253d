import type { ReactElement } from 'react';
import { LoadingState } from '../components/layouts/LoadingState';

export function FieldApp(): ReactElement {
  return <LoadingState />;
}
