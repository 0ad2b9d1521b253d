import { NATIVE_REDIRECT_URI } from '@crewstamp/core';
import type { SignInBrowser } from '../../../frontend/services/platform/types';
import { createHttpClient } from '../httpClient';
import type { Credentials } from '../signIn';
import { createEmitter } from './emitter';

export interface MemorySignInBrowser extends SignInBrowser {
  /** What the user types into the page. With null or wrong credentials, the user dismisses it. */
  credentials: Credentials | null;
  openedUrls: string[];
  /** Submits the page at `url`. Resolves to its redirect URL, or to null when it shows an error. */
  submitForm(url: string, credentials: Credentials): Promise<string | null>;
  /** Delivers a redirect as a link, as Android does after it has reported a dismissal. */
  emitRedirect(url: string): void;
}

export function createMemorySignInBrowser(serverUrl: string): MemorySignInBrowser {
  const http = createHttpClient(serverUrl);
  const redirects = createEmitter<string>();
  const browser: MemorySignInBrowser = {
    redirectUri: NATIVE_REDIRECT_URI,
    credentials: null,
    openedUrls: [],
    async open(url) {
      browser.openedUrls.push(url);
      return browser.credentials && browser.submitForm(url, browser.credentials);
    },
    async submitForm(url, { email, password }) {
      const { headers } = await http.postForm(url, { email, password });
      return headers.location ?? null;
    },
    onRedirect: redirects.subscribe,
    emitRedirect: redirects.emit,
  };
  return browser;
}
