import {
  PRESENCE_STATUSES,
  type PresenceCounts,
  type PresenceStatus,
} from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { IconDisc } from '../../../components/icons/IconDisc';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { Row } from '../../../components/layouts/Row';
import { SPACING } from '../../../constants/theme';
import { useListParams } from '../../../hooks/office/listState';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useBreakpoint } from '../../../hooks/useBreakpoint';
import { useFormat } from '../../../hooks/useFormat';
import { STATUS_APPEARANCES } from './statusAppearances';

interface StatusTilesProps {
  /** Undefined while loading. */
  counts: PresenceCounts | undefined;
  /** Receives undefined when the selected tile is pressed again. */
  onSelect: (status: PresenceStatus | undefined) => void;
}

export function StatusTiles({ counts, onSelect }: StatusTilesProps): ReactElement {
  const { t } = useTranslation(['liveBoard', 'common']);
  const { formatNumber } = useFormat();
  const { tones } = useAppTheme();
  const [params] = useListParams();
  const flexBasis = useBreakpoint('desktop') ? '20%' : '40%';

  return (
    <Row style={styles.tiles}>
      {PRESENCE_STATUSES.map((status) => {
        const appearance = STATUS_APPEARANCES[status];
        const { color, container } = tones[appearance.tone];
        const label = t(`statuses.${status}`);
        const value = counts ? formatNumber(counts[status]) : '…';
        const isSelected = params.status === status;
        return (
          <Card
            key={status}
            accessibilityLabel={t('common:labelWithValue', { label, value })}
            isSelected={isSelected}
            onPress={() => onSelect(isSelected ? undefined : status)}
            style={[
              styles.tile,
              { flexBasis },
              isSelected && { borderColor: color, backgroundColor: container },
            ]}
          >
            <Row style={styles.figure}>
              <Text variant="headlineMedium">{value}</Text>
              <IconDisc {...appearance} size={36} />
            </Row>
            <MutedText variant="labelLarge">{label}</MutedText>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, gap: 0, paddingVertical: SPACING.md },
  figure: { justifyContent: 'space-between', gap: 0 },
});
