import { FONT_SOURCES } from '@crewstamp/frontend/constants/fontSources';
import { loadAsync } from 'expo-font';
import './page.css';
import { useSimulator } from './simulator';

const PHONE_FRAME_ID = 'simulator-phone';
const PANEL_CONTAINER_ID = 'simulator-panel';

function isInPhoneFrame(): boolean {
  return window.frameElement?.id === PHONE_FRAME_ID;
}

/** The window that shows the panel. */
export function getHostWindow(): Window {
  return isInPhoneFrame() ? window.parent : window;
}

/** Matches the breakpoint in page.css. */
export function isHostWide(): boolean {
  return getHostWindow().matchMedia('(min-width: 820px)').matches;
}

export function needsPhoneFrame(): boolean {
  return !isInPhoneFrame() && isHostWide() && useSimulator.getState().usesPhoneFrame;
}

/** Loads this page again in a phone-sized iframe, where the app measures a phone's window. */
export function showPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.id = PHONE_FRAME_ID;
  frame.title = 'Field app';
  frame.src = window.location.href;
  frame.addEventListener('load', () => {
    const appWindow = frame.contentWindow;
    if (appWindow?.location.pathname.startsWith('/office'))
      window.location.assign(appWindow.location.href);
    // Keeps the address bar on the app's screen, in browsers that have the Navigation API.
    appWindow?.navigation?.addEventListener('currententrychange', () =>
      window.history.replaceState(null, '', appWindow.location.href),
    );
  });
  document.getElementById('root')?.replaceWith(frame);
  void loadAsync(FONT_SOURCES);
}

/** Returns an element outside the app's root, so that the panel takes space from the app and covers none of it. */
export function createPanelContainer(): HTMLElement {
  const hostDocument = getHostWindow().document;
  // A reload of the iframe leaves the previous container behind.
  hostDocument.getElementById(PANEL_CONTAINER_ID)?.remove();
  const container = hostDocument.createElement('div');
  container.id = PANEL_CONTAINER_ID;
  return hostDocument.body.appendChild(container);
}
