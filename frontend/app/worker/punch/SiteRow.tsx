import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Icon } from '../../../components/icons/Icon';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { SPACING } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormat } from '../../../hooks/useFormat';
import type { RankedSite } from '../../../hooks/worker/sites/useNearbySites';
import { useSlowIndicator } from '../../../hooks/worker/useSlowIndicator';

interface SiteRowProps extends RankedSite {
  onSelect: (site: RankedSite['site']) => Promise<void>;
}

/** Memoized, because a FlatList can re-render every row when a tap focuses one. */
export const SiteRow = memo(function SiteRow({
  site,
  distanceM,
  isInside,
  onSelect,
}: SiteRowProps): ReactElement {
  const { t } = useTranslation('clock');
  const { colors } = useAppTheme();
  const { formatDistance } = useFormat();
  const { isSlow, trackPromise } = useSlowIndicator();

  return (
    <Card
      onPress={() => trackPromise(onSelect(site))}
      style={[styles.row, isInside && { borderColor: colors.working }]}
    >
      <View style={styles.details}>
        <View>
          <Text variant="titleMedium">{site.name}</Text>
          <MutedText>{site.address}</MutedText>
        </View>
        {isInside && (
          <StatusChip tone="working" icon="map-marker-check-outline" label={t('sites.here')} />
        )}
      </View>
      {!isInside && (
        <MutedText variant="labelLarge" maxFontSizeMultiplier={1.4}>
          {formatDistance(distanceM, 'up')}
        </MutedText>
      )}
      {isSlow ? (
        <ActivityIndicator color={colors.primary} aria-label={t('location.locating')} />
      ) : (
        <Icon name="chevron-right" />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  details: { flex: 1, gap: SPACING.sm },
});
