import type { ReactElement } from 'react';
import { LeafletMap } from './leaflet/LeafletMap';
import { useLeafletProps } from './leaflet/useLeafletProps';
import type { MapCanvasProps } from './types';

export function MapCanvas(props: MapCanvasProps): ReactElement {
  return <LeafletMap {...useLeafletProps(props)} />;
}
