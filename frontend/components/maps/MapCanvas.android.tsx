import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import LeafletDomMap from './leaflet/LeafletDomMap';
import { useLeafletProps } from './leaflet/useLeafletProps';
import { NativeMap } from './native/NativeMap';
import type { MapCanvasProps } from './types';

/** On Android, react-native-maps crashes without a Google Maps key, even to draw other tiles. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const leafletProps = useLeafletProps(props);
  if (Constants.expoConfig?.extra?.hasGoogleMapsKey) return <NativeMap {...props} />;
  return <LeafletDomMap {...leafletProps} dom={{ style: { flex: 1 } }} />;
}
