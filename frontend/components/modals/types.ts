import type { ReactNode } from 'react';

export interface ModalLayerProps {
  /** The name that screen readers announce. */
  label: string;
  /** Called for the Escape key and Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}
