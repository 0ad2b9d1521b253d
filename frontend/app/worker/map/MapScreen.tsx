import type { DrawerScreenProps } from '@react-navigation/drawer';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { Notice } from '../../../components/feedback/Notice';
import { SiteMap } from '../../../components/maps/SiteMap';
import { RADIUS, SPACING } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import { useIsOnline } from '../../../hooks/worker/sync/syncStatus';
import { useLivePosition } from '../../../hooks/worker/device/useLivePosition';
import { useMapSites } from '../../../hooks/worker/sites/useMapSites';
import type { WorkerDrawerParams } from '../routes';
import { ASSIGNMENT_APPEARANCES } from './assignmentAppearances';
import { LocationNotice } from './LocationNotice';
import { MapLegend } from './MapLegend';
import { SiteFinder } from './SiteFinder';
import { SiteSheet } from './SiteSheet';
import { useMapFocus } from './useMapFocus';

export function MapScreen({ route }: DrawerScreenProps<WorkerDrawerParams, 'Map'>): ReactElement {
  const { t } = useTranslation(['map', 'clock']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { sites, tileKey } = useMapSites();
  const livePosition = useLivePosition();
  const { position, failure } = livePosition;
  const { focus, focusArea } = useMapFocus(sites, position, route.params);
  const [isFinderOpen, setIsFinderOpen] = useState(false);
  const [selectedSiteId, setSelectedSiteId] = useState<string | null>(null);
  const hasSites = sites.length > 0;
  const selectedSite = sites.find(({ id }) => id === selectedSiteId);

  const markers = useMemo(
    () =>
      sites.map(({ id, lat, lng, radiusM, name, assignment, openOrderCount }) => ({
        id,
        lat,
        lng,
        radiusM,
        tone: ASSIGNMENT_APPEARANCES[assignment].tone,
        label: openOrderCount > 0 ? `${openOrderCount}` : undefined,
        title:
          assignment === 'Other'
            ? name
            : t('markerTitle', { site: name, assignment: t(`legend.${assignment}`) }),
      })),
    [sites, t],
  );

  return (
    <View role="main" style={styles.screen}>
      {(failure || !isOnline || !hasSites) && (
        <ScrollView style={styles.noticeArea} contentContainerStyle={styles.notices}>
          {hasSites ? (
            <LocationNotice {...livePosition} />
          ) : (
            <Notice title={t('clock:sites.empty')} message={t('clock:sites.emptyHint')} />
          )}
          {!isOnline && <Notice tone="neutral" icon="cloud-off-outline" message={t('offline')} />}
        </ScrollView>
      )}
      <View style={styles.mapArea}>
        {/* Before the map, so that the keyboard reaches them before the pins. */}
        {hasSites && (
          <Button
            mode="text"
            icon="magnify"
            label={t('findSite')}
            onPress={() => setIsFinderOpen(true)}
            style={[styles.control, styles.findButton]}
          />
        )}
        {position && (
          <IconButton
            icon="crosshairs-gps"
            tone="primary"
            label={t('recenter')}
            onPress={() => focusArea(position)}
            style={[styles.control, styles.recenterButton]}
          />
        )}
        <SiteMap
          tileKey={tileKey}
          focus={focus}
          markers={markers}
          circles={markers}
          position={position}
          onMarkerPress={setSelectedSiteId}
        />
      </View>
      <MapLegend />
      {isFinderOpen && (
        <SiteFinder
          sites={sites}
          position={position}
          onDismiss={() => setIsFinderOpen(false)}
          onSelect={(site) => {
            setIsFinderOpen(false);
            setSelectedSiteId(site.id);
            focusArea(site);
          }}
        />
      )}
      {selectedSite && (
        <SiteSheet
          site={selectedSite}
          livePosition={livePosition}
          onDismiss={() => setSelectedSiteId(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  noticeArea: { flexGrow: 0, maxHeight: '45%' },
  notices: { gap: SPACING.sm, padding: SPACING.sm },
  mapArea: { flex: 1 },
  control: {
    position: 'absolute',
    zIndex: 1,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  findButton: { top: SPACING.lg, left: SPACING.lg, maxWidth: '70%' },
  recenterButton: { right: SPACING.lg, bottom: SPACING.xxl + SPACING.md },
}));
