import { QrCode } from '@crewstamp/frontend/components/office/QrCode';
import { locator as realLocator } from '@crewstamp/frontend/services/platform/location/locator';
import type { ReactElement } from 'react';
import type { DemoSite } from '../../demoApi';
import { getHostWindow, isHostWide } from '../page';
import { selectCodeText, useSimulator, type SimulatorState } from '../simulator';
import { AWAY_DISTANCE_M } from '../standIns/location';
import { useNfcRead } from '../standIns/nfcReader';
import { Segments, Switch } from './controls';

const { setState } = useSimulator;

async function selectPosition(position: SimulatorState['position']): Promise<void> {
  if (position === 'Real') await realLocator.permission.request();
  setState({ position });
}

function setPhoneFrame(usesPhoneFrame: boolean): void {
  setState({ usesPhoneFrame });
  getHostWindow().location.reload();
}

function PresentedCode(): ReactElement {
  const codeText = useSimulator(selectCodeText);
  const { completeRead } = useNfcRead();
  return (
    <div className="presented-code">
      <div className="qr-code">
        {codeText === null ? (
          <small>No code</small>
        ) : (
          <QrCode text={codeText} label="Presented QR code" />
        )}
      </div>
      <div>
        <button
          className="outlined"
          disabled={!completeRead}
          onClick={() => completeRead?.(codeText === null ? [] : [codeText])}
        >
          Tap the tag
        </button>
        <small>
          {completeRead ? 'The app is waiting for a tag.' : 'Press Tap NFC in the app first.'}
        </small>
      </div>
    </div>
  );
}

export function EnvironmentSection({ sites }: { sites: DemoSite[] }): ReactElement {
  const state = useSimulator();
  return (
    <section>
      <label className="field">
        <span>Site</span>
        <select
          value={state.site?.id}
          onChange={({ target }) => setState({ site: sites.find(({ id }) => id === target.value) })}
        >
          {sites.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
      </label>
      <Segments
        label="Position"
        value={state.position}
        optionLabels={{
          AtSite: 'At the site',
          Away: `${AWAY_DISTANCE_M} m away`,
          Off: 'Off',
          Real: 'Real',
        }}
        onChange={selectPosition}
      />
      <Segments
        label="QR code and NFC tag"
        value={state.presentedCode}
        optionLabels={{ Site: 'This site’s', Invalid: 'Invalid', None: 'None' }}
        onChange={(presentedCode) => setState({ presentedCode })}
      />
      <PresentedCode />
      <div>
        <Switch
          label="Offline"
          isOn={state.isOffline}
          onChange={(isOffline) => setState({ isOffline })}
        />
        <Switch
          label="Use the real camera"
          isOn={state.usesRealCamera}
          onChange={(usesRealCamera) => setState({ usesRealCamera })}
        />
        {isHostWide() && (
          <Switch label="Phone frame" isOn={state.usesPhoneFrame} onChange={setPhoneFrame} />
        )}
      </div>
    </section>
  );
}
