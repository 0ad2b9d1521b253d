import type { DerivedEntry, PunchType } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layouts/Card';
import { DetailRow } from '../../../components/layouts/DetailRow';
import { MutedText } from '../../../components/layouts/MutedText';
import { usePunchReceipt } from '../../../hooks/worker/time/proof';

/** Groups of eight digits can wrap, and can be compared by eye. */
function formatHash(hash: string): string {
  return hash.replace(/.{8}(?!$)/g, '$& ');
}

function ReceiptRow({ type, punchId }: { type: PunchType; punchId: string }): ReactElement {
  const { t } = useTranslation(['proof', 'time']);
  const receipt = usePunchReceipt(punchId);
  return (
    <DetailRow
      icon={receipt ? 'shield-check-outline' : 'cloud-upload-outline'}
      label={t(`time:types.${type}`)}
      value={receipt ? t('receipts.number', { number: receipt.number }) : t('receipts.pending')}
    >
      {receipt && (
        <MutedText selectable variant="bodySmall">
          {formatHash(receipt.hash)}
        </MutedText>
      )}
    </DetailRow>
  );
}

export function PunchReceipts({ entry }: { entry: DerivedEntry }): ReactElement | null {
  const { t } = useTranslation('proof');
  const { inPunchId, outPunchId } = entry;
  if (!inPunchId && !outPunchId) return null;
  return (
    <Card title={t('receipts.title')}>
      {inPunchId ? <ReceiptRow type="In" punchId={inPunchId} /> : null}
      {outPunchId ? <ReceiptRow type="Out" punchId={outPunchId} /> : null}
      <MutedText variant="bodySmall">{t('receipts.explanation')}</MutedText>
    </Card>
  );
}
