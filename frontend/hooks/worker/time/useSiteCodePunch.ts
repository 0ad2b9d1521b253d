import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { PunchParams } from '../../../app/worker/routes';
import { useFieldServices } from '../../../contexts/FieldServicesContext';
import { usePunchFlow } from '../../../contexts/PunchFlowContext';
import { notifyIfSlow } from '../../../services/platform/notifyIfSlow';
import { recognizeSiteCode } from '../../../services/time/siteCodes';

interface SiteCodePunch {
  phase: 'Reading' | 'Checking' | 'Unrecognized';
  /** Takes the texts of a QR code or NFC tag. Calls after the first are ignored until `reset`. */
  handleRead(texts: string[]): Promise<void>;
  reset(): void;
}

/** Turns one read into a punch, and then closes the calling screen. */
export function useSiteCodePunch(method: 'QR' | 'NFC', params: PunchParams): SiteCodePunch {
  const services = useFieldServices();
  const navigation = useNavigation();
  const { punchAtSite } = usePunchFlow();
  const [phase, setPhase] = useState<SiteCodePunch['phase']>('Reading');
  // A ref, because the camera can repeat a read before the next render.
  const hasRead = useRef(false);

  useEffect(() => services.punchLocator.startLocating(), [services]);

  async function handleRead(texts: string[]): Promise<void> {
    if (hasRead.current) return;
    hasRead.current = true;
    // It rejects when the session ends during the site refresh.
    const recognition = recognizeSiteCode(services, texts).catch(() => null);
    const code = await notifyIfSlow(recognition, () => setPhase('Checking'));
    if (!code) return setPhase('Unrecognized');
    await punchAtSite({ ...params, proof: { ...code, method } });
    if (navigation.isFocused()) navigation.goBack();
    else resumeReading();
  }

  function resumeReading(): void {
    hasRead.current = false;
    setPhase('Reading');
  }

  return { phase, handleRead, reset: resumeReading };
}
