import { DeviceCamera } from './components/camera/DeviceCamera';
import { defineBackgroundTasks } from './services/platform/system/backgroundTasks';
import { createPlatform } from './services/platform/createPlatform';
import { completeSignInPopup } from './services/platform/system/signInBrowser';
import { startApp } from './startApp';

if (!completeSignInPopup()) {
  defineBackgroundTasks(startApp({ platform: createPlatform(), Camera: DeviceCamera }));
}
