import { WEB_REDIRECT_PATH } from '@crewstamp/core';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { APP_PATH } from '../network/serviceWorkerProtocol';
import type { SignInBrowser } from '../types';

const POPUP_NAME = 'crewstamp-sign-in';
const OPENER_TIMEOUT_MS = 3000;

function isRedirectPage(): boolean {
  return window.location.pathname === WEB_REDIRECT_PATH;
}

/** Returns the window that opened this sign-in popup, if that still shows our origin. */
function getPopupOpener(): Window | null {
  const opener: Window | null = window.name === POPUP_NAME ? window.opener : null;
  try {
    return opener?.location.origin === window.location.origin ? opener : null;
  } catch {
    // Reading the location of a cross-origin window throws.
    return null;
  }
}

function isPopupBlockedError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WEB_BROWSER_BLOCKED';
}

/** In the sign-in popup, passes the redirect to the opener and returns true: do not start the app. */
export function completeSignInPopup(): boolean {
  const opener = getPopupOpener();
  if (!opener || !isRedirectPage()) return false;
  maybeCompleteAuthSession();
  // The opener closes the popup at once, unless a reload has removed its listener.
  setTimeout(() => {
    opener.location.replace(window.location.href);
    window.close();
  }, OPENER_TIMEOUT_MS);
  return true;
}

/** Returns the redirect that loaded this page, and removes its code and state from the history. */
function takeInitialRedirect(): string | null {
  if (!isRedirectPage()) return null;
  const url = window.location.href;
  window.history.replaceState(null, '', APP_PATH);
  return url;
}

export function createSignInBrowser(): SignInBrowser {
  const redirectUri = window.location.origin + WEB_REDIRECT_PATH;
  const initialRedirect = takeInitialRedirect();

  return {
    redirectUri,

    async open(url) {
      try {
        // No await may precede this call: Safari allows a popup only during the user's tap.
        const result = await openAuthSessionAsync(url, redirectUri, { windowName: POPUP_NAME });
        return result.type === 'success' ? result.url : null;
      } catch (error) {
        if (!isPopupBlockedError(error)) throw error;
        // Sign-in continues in this tab, and its redirect arrives through `onRedirect`.
        window.location.assign(url);
        return null;
      }
    },

    onRedirect(listener) {
      const timer = initialRedirect ? setTimeout(() => listener(initialRedirect)) : undefined;
      return () => clearTimeout(timer);
    },
  };
}
