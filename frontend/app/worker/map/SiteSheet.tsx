import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MutedText } from '../../../components/layouts/MutedText';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { SPACING } from '../../../constants/theme';
import type { LivePosition } from '../../../hooks/worker/device/useLivePosition';
import type { MapSite } from '../../../hooks/worker/sites/useMapSites';
import { ASSIGNMENT_APPEARANCES } from './assignmentAppearances';
import { GpsClockIn } from './GpsClockIn';

interface SiteSheetProps {
  site: MapSite;
  livePosition: LivePosition;
  onDismiss: () => void;
}

export function SiteSheet({ site, livePosition, onDismiss }: SiteSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const { name, address, assignment } = site;
  return (
    <BottomSheet isVisible title={name} onDismiss={onDismiss}>
      <View style={styles.details}>
        <MutedText selectable variant="bodyLarge">
          {address}
        </MutedText>
        {assignment === 'Assigned' && (
          <StatusChip {...ASSIGNMENT_APPEARANCES.Assigned} label={t('legend.Assigned')} />
        )}
      </View>
      <GpsClockIn
        site={site}
        livePosition={livePosition}
        buttonLabel={t('clockInHere')}
        onPunch={onDismiss}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ details: { gap: SPACING.sm, marginTop: -SPACING.md } });
