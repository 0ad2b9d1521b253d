import type { ReactElement } from 'react';
import { Screen } from '../../../components/layouts/Screen';
import { NotFoundState } from '../../../components/office/NotFoundState';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <NotFoundState />
    </Screen>
  );
}
