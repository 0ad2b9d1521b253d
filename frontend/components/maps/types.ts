import type { Coordinates, Geofence } from '@crewstamp/core';
import type { Tone, ToneColors } from '../../constants/theme';
import type { TileLayer } from '../../hooks/useTileLayer';

export interface MapMarker extends Coordinates {
  id: string;
  /** The name that screen readers announce. */
  title: string;
  tone: Tone;
  /** Up to three characters inside the pin, such as a count. */
  label?: string;
}

export interface MapCircle extends Geofence {
  id: string;
  tone: Tone;
}

export interface MapArea extends Coordinates {
  radiusM?: number;
}

export interface MapFocus {
  /** The view fits `areas` when the map mounts, and again each time that `key` changes. */
  key: string | number;
  /** An empty list shows the world. */
  areas: readonly MapArea[];
}

export interface SiteMapProps {
  /** The session's key for `/tiles`. Without one, only cached tiles show. */
  tileKey: string | null;
  focus: MapFocus;
  /** Memoize a long list. A cluster takes the tone of whichever of its markers comes first here. */
  markers: readonly MapMarker[];
  circles?: readonly MapCircle[];
  /** The user's own position. */
  position?: Coordinates | null;
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (coordinates: Coordinates) => void;
}

export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapViewport {
  bounds: MapBounds;
  zoom: number;
}

/** A renderer fits `bounds` each time that `revision` changes. */
interface MapCamera {
  revision: number;
  bounds: MapBounds;
}

export interface RenderedMarker extends MapMarker {
  shape: 'pin' | 'cluster' | 'position';
}

export interface MarkerViewProps {
  marker: RenderedMarker;
  colors: ToneColors;
  onPress: (markerId: string) => void;
}

/** What Leaflet and react-native-maps both draw. All but the callbacks is JSON, for the WebView. */
export interface MapRendererProps {
  label: string;
  camera: MapCamera;
  markers: RenderedMarker[];
  circles: MapCircle[];
  onMarkerPress: (markerId: string) => void;
  onMapPress?: (coordinates: Coordinates) => void;
  onViewportChange: (viewport: MapViewport) => void;
}

export interface MapCanvasProps extends MapRendererProps {
  tileLayer: TileLayer;
}
