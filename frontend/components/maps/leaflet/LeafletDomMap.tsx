'use dom';

import type { DOMProps } from 'expo/dom';
import type { ReactElement } from 'react';
import { LeafletMap } from './LeafletMap';
import type { LeafletMapProps } from './useLeafletProps';

/** Runs in a WebView. Expo sends the props as JSON, and forwards each callback to the app. */
export default function LeafletDomMap(props: LeafletMapProps & { dom?: DOMProps }): ReactElement {
  return <LeafletMap {...props} />;
}
