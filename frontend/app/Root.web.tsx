import type { ReactElement } from 'react';
import { createLazyScreen } from '../components/navigation/createLazyScreen';
import { FieldApp } from './FieldApp';

const OfficeApp = createLazyScreen(async () => (await import('./office/OfficeApp')).OfficeApp);

export function Root(): ReactElement {
  return window.location.pathname.startsWith('/office') ? <OfficeApp /> : <FieldApp />;
}
