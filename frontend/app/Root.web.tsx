import type { ReactElement } from 'react';
import { createLazyScreen } from '../components/navigation/createLazyScreen';
import { FieldApp } from './FieldApp';
import { isOfficePage } from './isOfficePage';

const OfficeApp = createLazyScreen(async () => (await import('./office/OfficeApp')).OfficeApp);

export function Root(): ReactElement {
  return isOfficePage() ? <OfficeApp /> : <FieldApp />;
}
