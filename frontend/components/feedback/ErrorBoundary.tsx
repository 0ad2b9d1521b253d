import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from './ErrorState';

function CrashState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return <ErrorState title={t('crashed')} message={t('crashedHint')} onRetry={onRetry} />;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashState onRetry={() => this.setState({ hasError: false })} />;
  }
}
