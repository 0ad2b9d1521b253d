import { MAX_TILE_ZOOM, SECOND_MS, TILE_MAX_AGE_MS } from '@crewstamp/core';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Circle, UrlTile, type Region } from 'react-native-maps';
import { LIGHT_THEME } from '../../../constants/theme';
import type { MapBounds, MapCanvasProps } from '../types';
import { NativeMarker } from './NativeMarker';

const TILE_SIZE = 256;
const CIRCLE_FILL_ALPHA_HEX = '24';
/** A native tile layer cannot be recoloured, so the map is light in both colour schemes. */
const { tones } = LIGHT_THEME;

function toRegion({ west, south, east, north }: MapBounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapBounds {
  return {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}

export function NativeMap({
  tileLayer,
  label,
  camera,
  markers,
  circles,
  onMarkerPress,
  onMapPress,
  onViewportChange,
}: MapCanvasProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const { width } = useWindowDimensions();
  const [isReady, setIsReady] = useState(false);

  function reportViewport(region: Region): void {
    const zoom = Math.log2((360 * width) / (TILE_SIZE * region.longitudeDelta));
    onViewportChange({ bounds: toBounds(region), zoom });
  }

  const fitCamera = useEffectEvent(() => {
    const region = toRegion(camera.bounds);
    mapRef.current?.animateToRegion(region);
    // No region event follows when the map already shows `region`.
    if (camera.revision === 0) reportViewport(region);
  });
  useEffect(() => {
    if (isReady) fitCamera();
  }, [isReady, camera.revision]);

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(camera.bounds)}
      // Hides the vendor's own map. On iOS, `shouldReplaceMapContent` does that.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportViewport}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action === 'marker-press') return;
        onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      <UrlTile
        key={tileLayer.key}
        urlTemplate={tileLayer.urlTemplate}
        tileCachePath={tileLayer.cachePath}
        tileCacheMaxAge={TILE_MAX_AGE_MS / SECOND_MS}
        offlineMode={!tileLayer.isOnline}
        maximumNativeZ={MAX_TILE_ZOOM}
        tileSize={TILE_SIZE}
        shouldReplaceMapContent
        zIndex={-1}
      />
      {circles.map(({ id, lat, lng, radiusM, tone }) => (
        <Circle
          // iOS draws overlays in the order of insertion, so circles must follow a new tile layer.
          key={`${tileLayer.key}:${id}`}
          center={{ latitude: lat, longitude: lng }}
          radius={radiusM}
          strokeWidth={2}
          strokeColor={tones[tone].color}
          fillColor={tones[tone].color + CIRCLE_FILL_ALPHA_HEX}
        />
      ))}
      {markers.map((marker) => (
        <NativeMarker
          // Android draws a marker's view to a bitmap once, so a new look needs a new marker.
          key={`${marker.id}:${marker.tone}:${marker.label}`}
          marker={marker}
          colors={tones[marker.tone]}
          onPress={onMarkerPress}
        />
      ))}
    </MapView>
  );
}
