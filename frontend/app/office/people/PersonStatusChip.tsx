import type { Person } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { ActiveChip } from '../../../components/office/activeStatus';

export function PersonStatusChip({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation('people');
  if (person.active && !person.hasPassword)
    return <StatusChip tone="attention" label={t('noPassword')} />;
  return <ActiveChip isActive={person.active} />;
}
