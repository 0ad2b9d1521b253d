import { createContext, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { Row } from '../layouts/Row';

/** True where each Button grows to fill its line. */
export const ButtonFillContext = createContext(false);

interface ButtonRowProps extends ViewProps {
  /** Fills each line on a wide screen too. */
  isAlwaysFilled?: boolean;
}

/** A wrapping row of buttons, which fill each line on a narrow screen. */
export function ButtonRow({ isAlwaysFilled = false, ...viewProps }: ButtonRowProps): ReactElement {
  const isWide = useBreakpoint('wide');
  return (
    <ButtonFillContext value={isAlwaysFilled || !isWide}>
      <Row {...viewProps} />
    </ButtonFillContext>
  );
}
