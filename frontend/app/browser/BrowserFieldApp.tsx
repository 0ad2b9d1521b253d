import { useContext, useEffect, type ReactElement } from 'react';
import { LoadingState } from '../../components/feedback/LoadingState';
import { FieldServicesContext } from '../../contexts/FieldServicesContext';
import { useOfflineCacheDownload } from '../../hooks/worker/device/useOfflineCacheDownload';
import { useTabLock } from '../../hooks/worker/device/useTabLock';
import { FieldApp } from '../FieldApp';
import { OtherTabScreen } from './OtherTabScreen';

function ActiveTab(): ReactElement {
  useOfflineCacheDownload();
  return <FieldApp />;
}

/** Shows the field app in the one tab that holds the tab lock. */
export function BrowserFieldApp(): ReactElement {
  const { status, takeOver } = useTabLock();
  const hasStarted = useContext(FieldServicesContext) !== null;

  // A reload stops every service. No form can block it, because the screens have unmounted.
  useEffect(() => {
    if (status === 'Lost') window.location.reload();
  }, [status]);

  if (status === 'Waiting') return <OtherTabScreen onTakeOver={takeOver} />;
  return status === 'Held' && hasStarted ? <ActiveTab /> : <LoadingState />;
}
