import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export interface StorageWrite {
  /** Runs `write` and resolves to whether it succeeded. Never rejects. */
  runWrite(write: () => Promise<unknown>): Promise<boolean>;
  /** Set while the latest write has failed. */
  errorMessage: string | null;
}

export function useStorageWrite(): StorageWrite {
  const { t } = useTranslation('clock');
  const [hasFailed, setHasFailed] = useState(false);

  async function runWrite(write: () => Promise<unknown>): Promise<boolean> {
    try {
      await write();
      setHasFailed(false);
      return true;
    } catch {
      setHasFailed(true);
      return false;
    }
  }

  return { runWrite, errorMessage: hasFailed ? t('refusal.notStoredHint') : null };
}
