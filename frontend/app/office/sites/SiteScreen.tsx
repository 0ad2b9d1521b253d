import { formatSiteCode } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Card } from '../../../components/layouts/Card';
import { DetailRow } from '../../../components/layouts/DetailRow';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Row } from '../../../components/layouts/Row';
import { Screen } from '../../../components/layouts/Screen';
import { ActivationButton, ActiveChip } from '../../../components/office/activeStatus';
import { ConfirmButton } from '../../../components/office/ConfirmButton';
import { QueryView } from '../../../components/office/QueryView';
import { SPACING } from '../../../constants/theme';
import { useReplaceSiteToken, useSaveSite, useSite } from '../../../hooks/office/company/sites';
import type { OfficeScreenProps } from '../shell/section';
import { GeofenceMap } from './GeofenceMap';
import { NfcTagCard } from './NfcTagCard';
import { SiteCodeCard } from './SiteCodeCard';

export function SiteScreen({ navigation, route }: OfficeScreenProps<'Site'>): ReactElement {
  const { t } = useTranslation(['sites', 'office', 'common']);
  const { id } = route.params;
  const saveSite = useSaveSite();
  const replaceToken = useReplaceSiteToken(id);

  return (
    <QueryView query={useSite(id)}>
      {(site) => (
        <Screen>
          <PageHeading
            title={site.name}
            subtitle={site.clientName}
            status={<ActiveChip isActive={site.active} />}
            actions={
              <>
                <Button
                  mode="tonal"
                  icon="clock-outline"
                  label={t('office:viewHours')}
                  onPress={() => navigation.navigate('TimeEntries', { siteId: id })}
                />
                <Button
                  mode="tonal"
                  icon="pencil-outline"
                  label={t('office:edit')}
                  onPress={() => navigation.navigate('EditSite', { id })}
                />
              </>
            }
          />
          <Row style={styles.columns}>
            <View style={styles.column}>
              <Card>
                <DetailRow
                  icon="map-marker-outline"
                  label={t('fields.address')}
                  value={site.address}
                />
                <DetailRow
                  icon="crosshairs-gps"
                  label={t('coordinates')}
                  value={`${site.lat.toFixed(5)}, ${site.lng.toFixed(5)}`}
                />
                <DetailRow
                  icon="radius-outline"
                  label={t('radius')}
                  value={t('common:units.meters', { value: site.radiusM })}
                />
                {site.externalRef ? (
                  <DetailRow
                    icon="pound"
                    label={t('office:externalRef.label')}
                    value={site.externalRef}
                  />
                ) : null}
              </Card>
              <GeofenceMap
                geofence={site}
                focus={{ key: [site.lat, site.lng, site.radiusM].join(), areas: [site] }}
              />
            </View>
            <View style={styles.column}>
              <SiteCodeCard site={site} />
              <NfcTagCard key={site.siteToken} siteCode={formatSiteCode(site.siteToken)} />
            </View>
          </Row>
          <ButtonRow>
            <ConfirmButton
              mode="outlined"
              tone="error"
              label={t('replace.label')}
              question={t('replace.question', { name: site.name })}
              message={t('replace.message')}
              onConfirm={replaceToken.mutateAsync}
            />
            <ActivationButton
              name={site.name}
              isActive={site.active}
              message={site.active ? t('deactivateMessage') : t('reactivateMessage')}
              onChange={(active) => saveSite.mutateAsync({ id, data: { active } })}
            />
          </ButtonRow>
        </Screen>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start', gap: SPACING.lg },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: SPACING.lg },
});
