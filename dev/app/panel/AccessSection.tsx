import { useFieldServices } from '@crewstamp/frontend/contexts/FieldServicesContext';
import { useClockState } from '@crewstamp/frontend/hooks/worker/time/clock';
import { useFieldStore } from '@crewstamp/frontend/hooks/worker/useFieldStore';
import { selectAccessStage } from '@crewstamp/frontend/services/access/deviceStatus';
import { useState, useTransition, type ReactElement } from 'react';
import type { TestLogin } from '../../demoApi';
import { registerThisDevice, signInAs } from './accessActions';

/** Offers the next step from a new device to a first punch. */
export function AccessSection({ logins }: { logins: TestLogin[] }): ReactElement {
  const services = useFieldServices();
  const stage = useFieldStore(selectAccessStage);
  const isClockedIn = useClockState().status !== 'Off';
  const [isPending, startTransition] = useTransition();
  const [errorMessage, setErrorMessage] = useState('');

  function runAction(action: () => Promise<void>): void {
    setErrorMessage('');
    startTransition(() => action().catch((error: Error) => setErrorMessage(error.message)));
  }

  return (
    <section className="next-step">
      {stage === 'Activation' && (
        <>
          <p>
            <strong>Step 1 of 3.</strong> The office registers each phone.
          </p>
          <button
            disabled={isPending}
            onClick={() => runAction(() => registerThisDevice(services))}
          >
            Register this device
          </button>
        </>
      )}
      {stage === 'SignIn' && (
        <>
          <p>
            <strong>Step 2 of 3.</strong> Choose a test login.
          </p>
          {logins
            .filter(({ role }) => role !== 'Admin')
            .map((login) => (
              <button
                key={login.email}
                className={login.role === 'Worker' ? undefined : 'outlined'}
                disabled={isPending}
                onClick={() => runAction(() => signInAs(services, login))}
              >
                {login.displayName}, {login.role.toLowerCase()}
              </button>
            ))}
        </>
      )}
      {stage === 'SignedIn' && isClockedIn && (
        <p>
          <strong>You are on the office’s live board.</strong> Try going offline, or another site.
        </p>
      )}
      {stage === 'SignedIn' && !isClockedIn && (
        <p>
          <strong>Step 3 of 3.</strong> Press Scan QR in the app. Its camera sees the code below.
        </p>
      )}
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
