import { NATIVE_REDIRECT_URI } from '@crewstamp/core';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { SignInBrowser } from '../types';

/** Returns false, because only a browser loads the app's entry inside the sign-in popup. */
export function completeSignInPopup(): boolean {
  return false;
}

export function createSignInBrowser(): SignInBrowser {
  return {
    redirectUri: NATIVE_REDIRECT_URI,

    async open(url) {
      const result = await openAuthSessionAsync(url, NATIVE_REDIRECT_URI, {
        preferEphemeralSession: true,
      });
      return result.type === 'success' ? result.url : null;
    },

    // Android can report a dismissal, or end the app, while the user reads the e-mailed code.
    onRedirect(listener) {
      let isActive = true;
      function reportLink(url: string | null): void {
        if (isActive && url?.startsWith(NATIVE_REDIRECT_URI)) listener(url);
      }
      const subscription = Linking.addEventListener('url', ({ url }) => reportLink(url));
      void Linking.getInitialURL().then(reportLink);
      return () => {
        isActive = false;
        subscription.remove();
      };
    },
  };
}
