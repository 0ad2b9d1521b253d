import type { Person } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExportPerson } from '../../hooks/office/company/privacy';
import { Button } from '../buttons/Button';

export function ExportPersonButton({
  person,
}: {
  person: Pick<Person, 'id' | 'displayName'>;
}): ReactElement {
  const { t } = useTranslation('deletionRequests');
  const download = useExportPerson();
  return (
    <Button
      mode="text"
      icon="download"
      label={t('export')}
      isLoading={download.isPending}
      onPress={() => download.mutate(person)}
    />
  );
}
