import { isOfficePage } from '@crewstamp/frontend/app/isOfficePage';
import { DeviceCamera } from '@crewstamp/frontend/components/camera/DeviceCamera';
import { defineBackgroundTasks } from '@crewstamp/frontend/services/platform/system/backgroundTasks';
import { createPlatform } from '@crewstamp/frontend/services/platform/createPlatform';
import { completeSignInPopup } from '@crewstamp/frontend/services/platform/system/signInBrowser';
import { startApp } from '@crewstamp/frontend/startApp';
import { needsPhoneFrame, showPhoneFrame } from './page';
import { SimulatorFrame } from './panel/SimulatorFrame';
import { addStandIns } from './standIns';
import { SimulatedCamera } from './standIns/SimulatedCamera';

function startSimulatedApp(): void {
  const platform = addStandIns(createPlatform(), (event) => handlers.handleGeofenceEvent(event));
  const handlers = startApp({ platform, Camera: SimulatedCamera, Frame: SimulatorFrame });
  defineBackgroundTasks(handlers);
}

if (!completeSignInPopup()) {
  if (isOfficePage()) startApp({ platform: createPlatform(), Camera: DeviceCamera });
  else if (needsPhoneFrame()) showPhoneFrame();
  else startSimulatedApp();
}
