import type { ReactElement } from 'react';
import { createLazyScreen } from '../components/navigation/createLazyScreen';
import { BrowserFieldApp } from './browser/BrowserFieldApp';
import { isOfficePage } from './isOfficePage';

const OfficeApp = createLazyScreen(async () => (await import('./office/OfficeApp')).OfficeApp);

export function Root(): ReactElement {
  return isOfficePage() ? <OfficeApp /> : <BrowserFieldApp />;
}
