import type { SetupProgress } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { IconDisc } from '../../../components/icons/IconDisc';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Row } from '../../../components/layouts/Row';
import { Screen } from '../../../components/layouts/Screen';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { SectionHeading } from '../../../components/layouts/SectionHeading';
import { SPACING } from '../../../constants/theme';
import { useOfficeSession } from '../../../hooks/office/session';
import { useOpenPath } from '../../../hooks/office/useOpenPath';

const STEPS = [
  {
    name: 'hasWorkers',
    icon: 'account-group-outline',
    actions: [
      { name: 'importPeople', path: '/office/imports?resource=people' },
      { name: 'addPerson', path: '/office/people/new' },
    ],
  },
  {
    name: 'hasSites',
    icon: 'map-marker-outline',
    actions: [
      { name: 'importClients', path: '/office/imports?resource=clients' },
      { name: 'importSites', path: '/office/imports?resource=sites' },
      { name: 'addSite', path: '/office/sites/new' },
      { name: 'printPosters', path: '/office/sites' },
    ],
  },
  {
    name: 'hasDevices',
    icon: 'cellphone',
    actions: [
      { name: 'joinPoster', path: '/office/devices/join' },
      { name: 'registerDevice', path: '/office/devices/new' },
    ],
  },
  {
    name: 'hasWorkOrders',
    icon: 'calendar-month-outline',
    actions: [
      { name: 'openSchedule', path: '/office/schedule' },
      { name: 'importWorkOrders', path: '/office/imports?resource=work-orders' },
    ],
  },
] as const;

/** A company that records time without work orders never completes the last step. */
export function isSetupComplete(progress: SetupProgress): boolean {
  return progress.hasTimeEntries || STEPS.every(({ name }) => progress[name]);
}

export function SetupChecklist({ progress }: { progress: SetupProgress }): ReactElement {
  const { t } = useTranslation('liveBoard');
  const { company } = useOfficeSession();
  const openPath = useOpenPath();
  const openSteps = STEPS.filter(({ name }) => !progress[name]);
  const nextAction = openSteps[0]?.actions[0];

  return (
    <Screen>
      <PageHeading
        title={t('setup.heading', { company: company.name })}
        subtitle={t('setup.progress', {
          done: STEPS.length - openSteps.length,
          total: STEPS.length,
        })}
      />
      {STEPS.map(({ name, icon, actions }, index) => (
        <Card key={name}>
          <Row style={styles.header}>
            <IconDisc icon={icon} tone={progress[name] ? 'working' : 'primary'} />
            <View style={styles.text}>
              <Row style={styles.title}>
                <SectionHeading
                  title={t('setup.step', { number: index + 1, title: t(`setup.${name}.title`) })}
                />
                {progress[name] && (
                  <StatusChip tone="working" icon="check" label={t('setup.done')} />
                )}
              </Row>
              <MutedText>{t(`setup.${name}.message`)}</MutedText>
            </View>
          </Row>
          <ButtonRow>
            {actions.map((action) => (
              <Button
                key={action.name}
                mode={action === nextAction ? 'contained' : 'tonal'}
                label={t(`setup.actions.${action.name}`)}
                isDisabled={action.name === 'printPosters' && !progress.hasSites}
                onPress={() => openPath(action.path)}
              />
            ))}
          </ButtonRow>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', gap: SPACING.md },
  title: { rowGap: SPACING.xs },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: SPACING.xs },
});
