import type { PunchReceipt } from '@crewstamp/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFieldServices } from '../../../contexts/FieldServicesContext';
import { isRequestFailure } from '../../../services/api/requestFailure';
import { getCurrentLanguage } from '../../../services/i18n';
import { selectServerState } from '../../../services/store/selectors';
import { shareMonthlyTimesheet } from '../../../services/time/monthlyTimesheet';
import { useRecords } from '../useFieldStore';

/** Undefined until the punch has been delivered and pulled again. */
export function usePunchReceipt(punchId: string): PunchReceipt | undefined {
  return useRecords((records) =>
    selectServerState(records)?.punchReceipts?.find((receipt) => receipt.punchId === punchId),
  );
}

interface TimesheetSharing {
  /** Never rejects. */
  shareMonth(month: string): Promise<void>;
  isSharing: boolean;
  errorMessage: string | null;
}

export function useTimesheetSharing(onShared: () => void): TimesheetSharing {
  const { t } = useTranslation(['proof', 'errors']);
  const services = useFieldServices();
  const [isSharing, setIsSharing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function shareMonth(month: string): Promise<void> {
    setIsSharing(true);
    setErrorMessage(null);
    try {
      const fileName = `${t('monthly.fileName', { month })}.pdf`;
      await shareMonthlyTimesheet(services, { month, fileName, language: getCurrentLanguage() });
      onShared();
    } catch (error) {
      setErrorMessage(
        t(isRequestFailure(error, 'Unreachable') ? 'errors:offline' : 'errors:unknown'),
      );
    }
    setIsSharing(false);
  }

  return { shareMonth, isSharing, errorMessage };
}
