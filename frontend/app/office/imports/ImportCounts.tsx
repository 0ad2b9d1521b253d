import type { ImportPreviewRow, ImportReport } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { Row } from '../../../components/layouts/Row';
import { StatusChip, type StatusChipProps } from '../../../components/feedback/StatusChip';
import { useFormat } from '../../../hooks/useFormat';

export const ACTION_CHIPS: Record<ImportPreviewRow['action'], Omit<StatusChipProps, 'label'>> = {
  Create: { tone: 'working', icon: 'plus' },
  Update: { tone: 'primary', icon: 'pencil-outline' },
  Keep: { tone: 'neutral', icon: 'equal' },
};

export function ImportCounts({
  report,
  style,
}: {
  report: ImportReport;
  style?: ViewStyle;
}): ReactElement {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormat();
  const counts = [
    ['Create', report.created],
    ['Update', report.updated - report.unchanged],
    ['Keep', report.unchanged],
  ] as const;
  return (
    <Row style={style}>
      {counts
        .filter(([, count]) => count > 0)
        .map(([action, count]) => (
          <StatusChip
            key={action}
            {...ACTION_CHIPS[action]}
            label={t(`counts.${action}`, { total: formatNumber(count) })}
          />
        ))}
    </Row>
  );
}
