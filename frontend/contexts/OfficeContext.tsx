import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { LoadingState } from '../components/feedback/LoadingState';
import { addCatalog } from '../services/i18n';
import { openOfficeApi, type OfficeApi } from '../services/office/officeApi';
import { officeCatalog } from '../services/office/officeCatalog';
import type { Platform } from '../services/platform/types';
import { loadPreferences } from '../services/preferences';
import { usePlatform } from './PlatformContext';
import { useRequiredContext } from './useRequiredContext';

interface OfficeServices {
  api: OfficeApi;
  queryClient: QueryClient;
}

const OfficeApiContext = createContext<OfficeApi | null>(null);

async function openOfficeServices(platform: Platform): Promise<OfficeServices> {
  addCatalog(officeCatalog);
  await loadPreferences(platform.keyValueStorage);
  const api = await openOfficeApi(platform);
  // Requests fail at once while offline, so that screens show an error instead of a loader.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  // The next administrator must not see cached data of the previous one.
  api.tokenStore.subscribe(() => queryClient.removeQueries());
  return { api, queryClient };
}

export function OfficeProvider({ children }: PropsWithChildren): ReactElement {
  const platform = usePlatform();
  const [services, setServices] = useState<OfficeServices | null>(null);

  useEffect(() => {
    void openOfficeServices(platform).then(setServices);
  }, [platform]);

  if (!services) return <LoadingState />;
  return (
    <OfficeApiContext value={services.api}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </OfficeApiContext>
  );
}

export function useOfficeApi(): OfficeApi {
  return useRequiredContext(OfficeApiContext, 'OfficeProvider');
}
