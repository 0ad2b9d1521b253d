import { checkGeofence, type Site } from '@crewstamp/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { PermissionButton } from '../../../components/buttons/PermissionButton';
import { SearchField } from '../../../components/forms/SearchField';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { LoadingState } from '../../../components/feedback/LoadingState';
import { MutedText } from '../../../components/layouts/MutedText';
import { Screen } from '../../../components/layouts/Screen';
import { SPACING } from '../../../constants/theme';
import { usePlatform } from '../../../contexts/PlatformContext';
import { usePunchFlow } from '../../../contexts/PunchFlowContext';
import { useNearbySites } from '../../../hooks/worker/sites/useNearbySites';
import { usePermission } from '../../../hooks/worker/device/usePermission';
import type { WorkerScreenProps } from '../routes';
import { PunchProblem } from './PunchProblem';
import { SiteRow } from './SiteRow';

function SiteList({ route, navigation }: WorkerScreenProps<'SelectSite'>): ReactElement {
  const { t } = useTranslation(['clock', 'common']);
  const { punchAtSite } = usePunchFlow();
  const [searchText, setSearchText] = useState('');
  // A ref, so that a tap does not re-render the list ahead of the confirmation.
  const isPunching = useRef(false);
  const { sites, failure, retry, getPunchPosition } = useNearbySites(searchText);

  async function selectSite(site: Site): Promise<void> {
    if (isPunching.current) return;
    isPunching.current = true;
    const position = await getPunchPosition(site);
    // Leaving the screen during the wait for a position cancels the punch.
    if (position && navigation.isFocused()) {
      await punchAtSite({ ...route.params, proof: { site, method: 'Manual', position } });
      // After a refusal for distance the list stays open. Each other outcome continues in its dialog.
      if (checkGeofence(position, site).isInside) navigation.goBack();
    }
    isPunching.current = false;
  }

  if (failure) {
    return (
      <PunchProblem
        icon="map-marker-off-outline"
        tone="attention"
        title={t(`location.${failure}.title`)}
        message={t(`location.${failure}.message`)}
      >
        <Button icon="refresh" label={t('common:retry')} onPress={retry} />
      </PunchProblem>
    );
  }
  if (!sites) return <LoadingState message={t('location.locating')} />;
  if (sites.length === 0 && !searchText) {
    return (
      <Screen>
        <EmptyState
          icon="map-marker-outline"
          title={t('sites.empty')}
          message={t('sites.emptyHint')}
        />
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false}>
      <View style={styles.header}>
        <SearchField label={t('sites.search')} value={searchText} onChange={setSearchText} />
        {sites.length > 0 && (
          <MutedText>
            {t(route.params.direction === 'Out' ? 'sites.clockOutHint' : 'sites.clockInHint')}
          </MutedText>
        )}
      </View>
      <FlatList
        data={sites}
        keyExtractor={({ site }) => site.id}
        renderItem={({ item }) => <SiteRow {...item} onSelect={selectSite} />}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('common:noMatches')}
            message={t('common:noMatchesHint')}
          />
        }
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

export function SelectSiteScreen(props: WorkerScreenProps<'SelectSite'>): ReactElement {
  const { t } = useTranslation('clock');
  const { status, request } = usePermission(usePlatform().locator.permission, {
    requestOnMount: true,
  });
  if (status === null) return <LoadingState message={t('location.locating')} />;
  if (status === 'Granted') return <SiteList {...props} />;
  return (
    <PunchProblem
      icon="map-marker-off-outline"
      title={t('location.Denied.title')}
      message={t('location.Denied.message')}
    >
      <PermissionButton
        isCentered
        label={t('location.allow')}
        status={status}
        onRequest={request}
      />
    </PunchProblem>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md },
  list: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg, paddingTop: 0 },
});
