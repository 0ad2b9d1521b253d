import { DeviceCamera } from './components/camera/DeviceCamera';
import { defineBackgroundTasks } from './services/platform/backgroundTasks';
import { createPlatform } from './services/platform/createPlatform';
import { completeSignInPopup } from './services/platform/signInBrowser';
import { startApp } from './startApp';

if (!completeSignInPopup()) {
  defineBackgroundTasks(startApp({ platform: createPlatform(), Camera: DeviceCamera }));
}
