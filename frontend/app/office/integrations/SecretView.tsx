import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Card } from '../../../components/layouts/Card';
import { Notice } from '../../../components/feedback/Notice';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { CopyableText } from '../../../components/office/CopyableText';

interface SecretViewProps {
  textKey: 'keys' | 'webhooks';
  secret: string;
}

/** Shows a secret that the server returns only once. */
export function SecretView({ textKey, secret }: SecretViewProps): ReactElement {
  const { t } = useTranslation(['integrations', 'common']);
  const navigation = useNavigation();
  return (
    <Screen>
      <PageHeading
        title={t(`${textKey}.created.title`)}
        subtitle={t(`${textKey}.created.message`)}
      />
      <Card>
        <CopyableText text={secret} copyLabel={t(`${textKey}.created.copy`)} />
        <Notice tone="attention" message={t('shownOnce')} />
      </Card>
      <ButtonRow style={styles.actions}>
        <Button label={t('common:done')} onPress={navigation.goBack} style={styles.doneButton} />
      </ButtonRow>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end' },
  doneButton: { minWidth: 140 },
});
