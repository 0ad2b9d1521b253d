import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Text } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useAppTheme';
import { useTileLayer } from '../../hooks/useTileLayer';
import { getEnclosingBounds, intersectsBounds, padBounds, zoomBounds } from './bounds';
import { MapCanvas } from './MapCanvas';
import { createMarkerIndex, MAX_UNCLUSTERED_COUNT } from './markerIndex';
import type { MapBounds, MapViewport, RenderedMarker, SiteMapProps } from './types';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
/** Markers this far outside the view are drawn too, so that a short pan needs no new render. */
const OVERSCAN_RATIO = 0.25;

export function ClusteredMap({
  tileKey,
  focus,
  markers,
  circles = [],
  position,
  onMarkerPress,
  onMapPress,
}: SiteMapProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const tileLayer = useTileLayer(tileKey);
  const [camera, setCamera] = useState(() => ({
    focusKey: focus.key,
    revision: 0,
    bounds: getEnclosingBounds(focus.areas),
  }));
  const [viewport, setViewport] = useState<MapViewport>({ bounds: camera.bounds, zoom: 0 });

  function moveCamera(bounds: MapBounds): void {
    setCamera({ focusKey: focus.key, revision: camera.revision + 1, bounds });
  }
  if (camera.focusKey !== focus.key) moveCamera(getEnclosingBounds(focus.areas));

  const markerIndex = useMemo(() => createMarkerIndex(markers), [markers]);
  const { pins, clusters } = useMemo(
    () => markerIndex.findVisible(viewport),
    [markerIndex, viewport],
  );
  const visibleCircles = circles.filter((circle) => intersectsBounds(circle, viewport.bounds));

  const renderedMarkers = pins.map((pin): RenderedMarker => ({ ...pin, shape: 'pin' }));
  for (const { id, lat, lng, tone, markerCount: count } of clusters) {
    const title = t('cluster', { count });
    renderedMarkers.push({ id, lat, lng, tone, title, label: `${count}`, shape: 'cluster' });
  }
  if (position) {
    const { lat, lng } = position;
    const title = t('yourPosition');
    renderedMarkers.push({ id: 'position', lat, lng, tone: 'primary', title, shape: 'position' });
  }

  function handleMarkerPress(markerId: string): void {
    const cluster = clusters.find(({ id }) => id === markerId);
    if (cluster) {
      // One more level offsets the overscan in `viewport.bounds`.
      const levelCount = cluster.expansionZoom - Math.floor(viewport.zoom) + 1;
      moveCamera(zoomBounds(viewport.bounds, cluster, levelCount));
    } else if (pins.some(({ id }) => id === markerId)) {
      onMarkerPress?.(markerId);
    }
  }

  return (
    <View style={styles.map}>
      <MapCanvas
        tileLayer={tileLayer}
        label={t('label')}
        camera={camera}
        markers={renderedMarkers}
        circles={visibleCircles.length <= MAX_UNCLUSTERED_COUNT ? visibleCircles : []}
        onMarkerPress={handleMarkerPress}
        onMapPress={onMapPress}
        onViewportChange={({ bounds, zoom }) =>
          setViewport({ bounds: padBounds(bounds, OVERSCAN_RATIO), zoom })
        }
      />
      <Text
        role="link"
        variant="bodySmall"
        onPress={() => void Linking.openURL(COPYRIGHT_URL)}
        style={styles.attribution}
      >
        {t('attribution')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderTopLeftRadius: RADIUS.sm,
    backgroundColor: colors.surface,
    color: colors.onSurfaceVariant,
  },
}));
