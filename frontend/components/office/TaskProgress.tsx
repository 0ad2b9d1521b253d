import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Text } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme';
import { useProgress } from '../../hooks/office/api/progress';
import { createThemedStyles, useAppTheme } from '../../hooks/useAppTheme';
import { useFormat } from '../../hooks/useFormat';
import { MutedText } from '../layouts/MutedText';
import { Row } from '../layouts/Row';

interface TaskProgressProps {
  label: string;
  progressId: string;
}

/** A progress bar for a long request. Render it only while the request is running. */
export function TaskProgress({ label, progressId }: TaskProgressProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { formatNumber } = useFormat();
  const progress = useProgress(progressId);
  const percent = progress && Math.round((100 * progress.completedCount) / progress.totalCount);

  return (
    <View style={styles.container}>
      <Row>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="titleSmall" style={styles.label}>
          {label}
        </Text>
        {progress && (
          <MutedText>
            {formatNumber(progress.completedCount)} / {formatNumber(progress.totalCount)}
          </MutedText>
        )}
      </Row>
      <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.track}>
        <View style={[styles.bar, { width: `${percent ?? 0}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: SPACING.sm },
  label: { flex: 1 },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  bar: { height: '100%', backgroundColor: colors.primary },
}));
