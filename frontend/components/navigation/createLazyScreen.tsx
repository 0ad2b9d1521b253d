import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../feedback/ErrorState';
import { LoadingState } from '../feedback/LoadingState';

interface LazyScreen<Props> {
  (props: Props): ReactElement;
  /** Fetches the code ahead of use. Resolves to false when that fails. */
  preload(): Promise<boolean>;
}

/**
 * Returns a screen whose code loads on first use. Unlike `React.lazy`, it can retry a failed load,
 * and after `preload` it renders without showing the loader.
 *
 * @example createLazyScreen(async () => (await import('./MapScreen')).MapScreen)
 */
export function createLazyScreen<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
): LazyScreen<Props> {
  let LoadedComponent: ComponentType<Props> | undefined;

  async function preloadScreen(): Promise<boolean> {
    try {
      LoadedComponent ??= await loadComponent();
      return true;
    } catch (error) {
      console.warn('Failed to load the code of a screen', error);
      return false;
    }
  }

  function LazyScreenLoader(props: Props): ReactElement {
    const { t } = useTranslation('errors');
    const [status, setStatus] = useState<'Loading' | 'Loaded' | 'Failed'>(
      LoadedComponent ? 'Loaded' : 'Loading',
    );

    useEffect(() => {
      if (status !== 'Loading') return;
      void preloadScreen().then((isLoaded) => setStatus(isLoaded ? 'Loaded' : 'Failed'));
    }, [status]);

    if (LoadedComponent) return <LoadedComponent {...props} />;
    if (status === 'Loading') return <LoadingState />;
    return <ErrorState message={t('offline')} onRetry={() => setStatus('Loading')} />;
  }

  return Object.assign(LazyScreenLoader, { preload: preloadScreen });
}
