import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { DemoSite } from '../demoApi';

const INVALID_CODE = 'https://lunch-menu.example';

/** The simulated environment of the phone. The panel writes it and the stand-ins read it. */
export interface SimulatorState {
  site: DemoSite | null;
  position: 'AtSite' | 'Away' | 'Off' | 'Real';
  presentedCode: 'Site' | 'Invalid' | 'None';
  usesRealCamera: boolean;
  isOffline: boolean;
  usesPhoneFrame: boolean;
}

export const useSimulator = create<SimulatorState>()(
  persist(
    (): SimulatorState => ({
      site: null,
      position: 'AtSite',
      presentedCode: 'Site',
      usesRealCamera: false,
      isOffline: false,
      usesPhoneFrame: true,
    }),
    { name: 'crewstamp-simulator', storage: createJSONStorage(() => sessionStorage) },
  ),
);

/** The text of the QR code in front of the camera, and of the NFC tag. */
export function selectCodeText({ presentedCode, site }: SimulatorState): string | null {
  if (presentedCode === 'None') return null;
  return presentedCode === 'Invalid' ? INVALID_CODE : (site?.code ?? null);
}
