import { formatSiteCode } from '@crewstamp/core';
import type { OfficeSite } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { QrCode } from '../../../components/office/QrCode';
import { useDownloadSitePoster } from '../../../hooks/office/company/sites';

export function SiteCodeCard({ site }: { site: OfficeSite }): ReactElement {
  const { t } = useTranslation('sites');
  const downloadPoster = useDownloadSitePoster();
  return (
    <Card title={t('code.title')}>
      <QrCode
        text={formatSiteCode(site.siteToken)}
        label={t('code.imageLabel', { name: site.name })}
      />
      {site.active ? (
        <MutedText>{t('code.message')}</MutedText>
      ) : (
        <Notice tone="attention" message={t('code.inactive')} />
      )}
      <Button
        icon="printer-outline"
        label={t('code.print')}
        isLoading={downloadPoster.isPending}
        onPress={() => downloadPoster.mutate(site)}
      />
    </Card>
  );
}
