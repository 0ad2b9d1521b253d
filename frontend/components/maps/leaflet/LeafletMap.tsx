import 'leaflet/dist/leaflet.css';
import './leafletMap.css';
import { MAX_TILE_ZOOM } from '@crewstamp/core';
import type { LatLngBoundsLiteral } from 'leaflet';
import { useEffect, useEffectEvent, type CSSProperties, type ReactElement } from 'react';
import { Circle, MapContainer, useMapEvents, ZoomControl } from 'react-leaflet';
import type { MapBounds, MapRendererProps } from '../types';
import { CachedTileLayer } from './CachedTileLayer';
import { LeafletMarker } from './LeafletMarker';
import type { LeafletMapProps } from './useLeafletProps';

/** A pin stands above its point, and the controls are at the top. */
const FIT_TOP_PADDING = 72;
const WORLD_BOUNDS = toLeafletBounds({ west: -180, south: -90, east: 180, north: 90 });

function toLeafletBounds({ west, south, east, north }: MapBounds): LatLngBoundsLiteral {
  return [
    [south, west],
    [north, east],
  ];
}

function ViewController({ camera, onMapPress, onViewportChange }: MapRendererProps): null {
  const map = useMapEvents({
    click({ latlng }) {
      const { lat, lng } = latlng.wrap();
      onMapPress?.({ lat, lng });
    },
  });

  const reportViewport = useEffectEvent(() => {
    const { lat: south, lng: west } = map.getBounds().getSouthWest();
    const { lat: north, lng: east } = map.getBounds().getNorthEast();
    onViewportChange({ bounds: { west, south, east, north }, zoom: map.getZoom() });
  });
  const fitCamera = useEffectEvent(() =>
    map.fitBounds(toLeafletBounds(camera.bounds), { paddingTopLeft: [0, FIT_TOP_PADDING] }),
  );

  useEffect(() => {
    const container = map.getContainer();
    const handleMoveEnd = (): void => reportViewport();
    // A navigator hides its inactive screens, which leaves the container without a size.
    const observer = new ResizeObserver(() => {
      if (container.clientHeight === 0) return;
      const isFirstLayout = map.getSize().y === 0;
      map.invalidateSize();
      if (isFirstLayout) fitCamera();
    });
    observer.observe(container);
    map.on('moveend', handleMoveEnd);
    return () => {
      observer.disconnect();
      map.off('moveend', handleMoveEnd);
    };
  }, [map]);

  useEffect(() => {
    fitCamera();
  }, [camera.revision]);

  return null;
}

export function LeafletMap(props: LeafletMapProps): ReactElement {
  const { dark, colors, tones, fontFamily } = props.theme;
  const cssVariables = {
    '--map-background': colors.surfaceVariant,
    '--map-surface': colors.surface,
    '--map-text': colors.onSurface,
    '--map-outline': colors.outlineVariant,
    '--map-shadow': colors.backdrop,
    '--map-font': fontFamily,
  } as CSSProperties;

  return (
    <div
      role="region"
      aria-label={props.label}
      className="site-map"
      data-scheme={dark ? 'dark' : 'light'}
      style={cssVariables}
    >
      <MapContainer
        bounds={toLeafletBounds(props.camera.bounds)}
        maxBounds={WORLD_BOUNDS}
        minZoom={2}
        maxZoom={MAX_TILE_ZOOM}
        attributionControl={false}
        zoomControl={false}
        trackResize={false}
        // Leaflet 1.9 throws from a timer when the map is removed during an animated zoom.
        zoomAnimation={false}
      >
        <ViewController {...props} />
        <CachedTileLayer key={props.tileLayerKey} loadTile={props.loadTile} />
        <ZoomControl
          key={props.zoomInLabel}
          position="topright"
          zoomInTitle={props.zoomInLabel}
          zoomOutTitle={props.zoomOutLabel}
        />
        {props.circles.map(({ id, lat, lng, radiusM, tone }) => (
          <Circle
            key={id}
            center={[lat, lng]}
            radius={radiusM}
            interactive={false}
            pathOptions={{ color: tones[tone].color, weight: 2, fillOpacity: 0.14 }}
          />
        ))}
        {props.markers.map((marker) => (
          <LeafletMarker
            key={marker.id}
            marker={marker}
            colors={tones[marker.tone]}
            onPress={props.onMarkerPress}
          />
        ))}
      </MapContainer>
    </div>
  );
}
