import type { OfficeExpense } from '@crewstamp/core/office';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { listWarnings } from '../../../hooks/office/expenses';
import type { OfficeScreenProps } from '../shell/section';

export function ExpenseWarningNotices({ expense }: { expense: OfficeExpense }): ReactElement[] {
  const { t } = useTranslation('officeExpenses');
  const navigation = useNavigation<OfficeScreenProps<'ExpenseQueue'>['navigation']>();
  const { possibleDuplicate } = expense;

  return listWarnings(expense).map((warning) => (
    <Notice
      key={warning}
      tone="attention"
      title={t(`warnings.${warning}.title`)}
      message={t(`warnings.${warning}.message`)}
    >
      {warning === possibleDuplicate?.reason && (
        <Button
          tone="attention"
          label={t('openDuplicate')}
          onPress={() => navigation.push('OfficeExpense', { id: possibleDuplicate.id })}
        />
      )}
    </Notice>
  ));
}
