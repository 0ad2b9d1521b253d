import { nativeWebBrowser } from '../../../../test/phone/expoModules';
import { Linking, Platform } from 'react-native';
import { createSignInBrowser } from './signInBrowser';

const PAGE_URL = 'https://time.example.com/auth/sign-in';
const REDIRECT_URL = 'crewstamp://signed-in?code=abc&state=xyz';

function emitLink(url: string) {
  const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  handleLink({ url });
}

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

if (Platform.OS === 'ios') {
  test('the page opens in a session that keeps no cookie', async () => {
    nativeWebBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'success', url: REDIRECT_URL });
    expect(await createSignInBrowser().open(PAGE_URL)).toBe(REDIRECT_URL);
    expect(nativeWebBrowser.openAuthSessionAsync).toHaveBeenCalledWith(
      PAGE_URL,
      'crewstamp://signed-in',
      expect.objectContaining({ preferEphemeralSession: true }),
    );
  });
} else {
  test('the custom tab resolves to the link that returns to the app', async () => {
    nativeWebBrowser.openBrowserAsync.mockResolvedValue({ type: 'opened' });
    const result = createSignInBrowser().open(PAGE_URL);
    emitLink(REDIRECT_URL);
    expect(await result).toBe(REDIRECT_URL);
  });
}

test('the redirect that launched the app is reported', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(REDIRECT_URL);
  const url = await new Promise((resolve) => createSignInBrowser().onRedirect(resolve));
  expect(url).toBe(REDIRECT_URL);
});

test('only links to the redirect address are reported', () => {
  const listener = jest.fn();
  createSignInBrowser().onRedirect(listener);
  emitLink('crewstamp://today');
  emitLink(REDIRECT_URL);
  expect(listener.mock.calls).toEqual([[REDIRECT_URL]]);
});
