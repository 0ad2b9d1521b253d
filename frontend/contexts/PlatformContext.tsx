import { createContext, type ComponentType, type ReactElement, type ReactNode } from 'react';
import type { CameraProps } from '../components/camera/types';
import type { Platform } from '../services/platform/types';
import { useRequiredContext } from './useRequiredContext';

const PlatformContext = createContext<Platform | null>(null);
const CameraContext = createContext<ComponentType<CameraProps> | null>(null);

export interface PlatformProviderProps {
  platform: Platform;
  Camera: ComponentType<CameraProps>;
  children: ReactNode;
}

export function PlatformProvider({
  platform,
  Camera,
  children,
}: PlatformProviderProps): ReactElement {
  return (
    <PlatformContext value={platform}>
      <CameraContext value={Camera}>{children}</CameraContext>
    </PlatformContext>
  );
}

export function usePlatform(): Platform {
  return useRequiredContext(PlatformContext, 'PlatformProvider');
}

export function useCameraComponent(): ComponentType<CameraProps> {
  return useRequiredContext(CameraContext, 'PlatformProvider');
}
