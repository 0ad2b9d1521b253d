import { FONT_FAMILIES } from '@crewstamp/frontend/constants/theme';
import { useAppTheme } from '@crewstamp/frontend/hooks/useAppTheme';
import { useFieldStore } from '@crewstamp/frontend/hooks/worker/useFieldStore';
import { selectAccessStage } from '@crewstamp/frontend/services/access/deviceStatus';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { createPanelContainer, isHostWide } from '../page';
import { useSimulator } from '../simulator';
import { AccessSection } from './AccessSection';
import { LinksSection } from './LinksSection';
import './panel.css';
import { EnvironmentSection } from './EnvironmentSection';
import { useDemo } from './useDemo';

function SimulatorPanel(): ReactElement {
  const { colors, dark } = useAppTheme();
  const { site, isOffline } = useSimulator();
  const [isInitiallyOpen] = useState(isHostWide);
  const demo = useDemo();
  const onlineSummary = useFieldStore(selectAccessStage) === 'SignedIn' ? site?.name : 'Start here';
  const colorVariables = Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [`--${name}`, color]),
  );

  return (
    <aside
      aria-label="Simulator"
      className="simulator"
      style={{
        ...colorVariables,
        fontFamily: FONT_FAMILIES.regular,
        colorScheme: dark ? 'dark' : 'light',
      }}
    >
      <details open={isInitiallyOpen}>
        <summary>
          <strong>Simulator</strong>
          <small>{isOffline ? 'Offline' : onlineSummary}</small>
        </summary>
        {demo ? (
          <>
            <AccessSection logins={demo.logins} />
            <EnvironmentSection sites={demo.sites} />
            <LinksSection logins={demo.logins} />
          </>
        ) : (
          <section>Waiting for the server…</section>
        )}
      </details>
    </aside>
  );
}

export function SimulatorFrame({ children }: PropsWithChildren): ReactElement {
  const [container] = useState(createPanelContainer);
  return (
    <>
      {children}
      {createPortal(<SimulatorPanel />, container)}
    </>
  );
}
