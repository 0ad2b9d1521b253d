import type { ReactElement } from 'react';
import { QueryView } from '../../components/office/QueryView';
import { OfficeProvider } from '../../contexts/OfficeContext';
import {
  OfficeSessionContext,
  useHasOfficeToken,
  useOfficeSessionQuery,
} from '../../hooks/office/session';
import { OfficeNavigator } from './shell/OfficeNavigator';
import { OfficeSignInScreen } from './shell/OfficeSignInScreen';

function SignedInOffice(): ReactElement {
  return (
    <QueryView query={useOfficeSessionQuery()}>
      {(session) => (
        <OfficeSessionContext value={session}>
          <OfficeNavigator />
        </OfficeSessionContext>
      )}
    </QueryView>
  );
}

function OfficeContent(): ReactElement {
  return useHasOfficeToken() ? <SignedInOffice /> : <OfficeSignInScreen />;
}

export function OfficeApp(): ReactElement {
  return (
    <OfficeProvider>
      <OfficeContent />
    </OfficeProvider>
  );
}
