import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconDisc } from '../../../components/icons/IconDisc';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Heading } from '../../../components/layouts/Heading';
import { MutedText } from '../../../components/layouts/MutedText';
import { Screen } from '../../../components/layouts/Screen';
import { SPACING } from '../../../constants/theme';
import { useActiveSite, useArrivalPrompt } from '../../../hooks/worker/sites/arrival';
import { useLivePosition } from '../../../hooks/worker/device/useLivePosition';
import { GpsClockIn } from '../map/GpsClockIn';
import type { WorkerScreenProps } from '../routes';

/** A prompt can be pressed long after it was shown, so this screen trusts nothing but its site id. */
export function ArrivalScreen({ route, navigation }: WorkerScreenProps<'Arrival'>): ReactElement {
  const { t } = useTranslation('arrival');
  const site = useActiveSite(route.params.siteId);
  const livePosition = useLivePosition();
  const { dismiss } = useArrivalPrompt();

  function returnToToday(): void {
    void dismiss();
    navigation.navigate('Home', { screen: 'Today' }, { pop: true });
  }

  if (!site) {
    return (
      <Screen>
        <EmptyState
          icon="map-marker-off-outline"
          title={t('siteMissing.title')}
          message={t('siteMissing.message')}
        >
          <Button label={t('openToday')} onPress={returnToToday} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <View style={styles.column}>
        <View style={styles.summary}>
          <IconDisc icon="map-marker-radius-outline" size={96} />
          <Heading variant="headlineSmall" style={styles.name}>
            {site.name}
          </Heading>
          <MutedText variant="bodyLarge" style={styles.address}>
            {site.address}
          </MutedText>
        </View>
        <GpsClockIn
          site={site}
          livePosition={livePosition}
          buttonLabel={t('clockIn')}
          onPunch={returnToToday}
        />
        <Button mode="text" label={t('notNow')} onPress={returnToToday} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, width: '100%', maxWidth: 440, alignSelf: 'center', gap: SPACING.md },
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  name: { marginTop: SPACING.md, maxWidth: '100%', textAlign: 'center' },
  address: { maxWidth: '100%', textAlign: 'center' },
});
