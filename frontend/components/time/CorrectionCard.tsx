import type { Correction } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../layouts/Card';
import { DetailRow } from '../layouts/DetailRow';
import { MutedText } from '../layouts/MutedText';
import { TimesRow } from './TimesRow';

interface CorrectionCardProps {
  correction: Correction;
  getSiteName: (siteId: string) => string | undefined;
  /** Defaults to the device's time zone. */
  timeZone?: string;
}

/** Who changed an entry, when and why, with its times before and after. */
export function CorrectionCard({
  correction,
  getSiteName,
  timeZone,
}: CorrectionCardProps): ReactElement {
  const { t } = useTranslation(['time', 'common']);
  const { formatDateTime } = useFormat();

  function renderTimes(side: 'before' | 'after'): ReactElement | null {
    const times = correction[side];
    const hasBothSides = correction.before && correction.after;
    return (
      times && (
        <TimesRow
          label={t(`corrections.${hasBothSides ? side : 'time'}`)}
          times={times}
          siteName={times.siteId && getSiteName(times.siteId)}
          timeZone={timeZone}
        />
      )
    );
  }

  return (
    <Card>
      <View>
        <Text variant="titleMedium">
          {t(`corrections.titles.${correction.kind}`, { name: correction.actorName })}
        </Text>
        <MutedText>{formatDateTime(correction.at, timeZone)}</MutedText>
      </View>
      {renderTimes('before')}
      {renderTimes('after')}
      <DetailRow label={t('common:reason')} value={correction.reason} />
    </Card>
  );
}
