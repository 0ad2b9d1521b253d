import type { ImportResource } from '@crewstamp/core/office';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import type { OfficeNavigation } from '../shell/section';

export function OpenImportButton({ resource }: { resource: ImportResource }): ReactElement {
  const { t } = useTranslation('imports');
  const navigation = useNavigation<OfficeNavigation>();
  return (
    <Button
      mode="tonal"
      icon="file-import-outline"
      label={t('open')}
      onPress={() => navigation.navigate('Imports', { resource })}
    />
  );
}
