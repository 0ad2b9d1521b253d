import type { IconName } from '../../../components/icons/Icon';
import { useNfcStatus } from '../../../hooks/worker/device/useNfcStatus';

export interface PunchMethodOption {
  screen: 'ScanQr' | 'TapNfc' | 'SelectSite';
  icon: IconName;
}

const METHOD_OPTIONS: readonly PunchMethodOption[] = [
  { screen: 'ScanQr', icon: 'qrcode-scan' },
  { screen: 'TapNfc', icon: 'nfc' },
  { screen: 'SelectSite', icon: 'map-marker-radius-outline' },
];

/** The ways to punch at a site that this device supports, without `excludedScreen`. */
export function usePunchMethods(excludedScreen?: PunchMethodOption['screen']): PunchMethodOption[] {
  const nfcStatus = useNfcStatus();
  const hasNfc = nfcStatus === 'Ready' || nfcStatus === 'Disabled';
  return METHOD_OPTIONS.filter(
    ({ screen }) => screen !== excludedScreen && (screen !== 'TapNfc' || hasNfc),
  );
}
