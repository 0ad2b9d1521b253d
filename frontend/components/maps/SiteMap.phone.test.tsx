import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { setTimeout as sleep } from 'node:timers/promises';
import { NativeModules, Platform } from 'react-native';
import { systemClock } from '../../../test/support/clock';
import { createMemoryPlatform } from '../../../test/support/platform/memoryPlatform';
import { AppProviders } from '../../app/AppProviders';
import { ThemedNavigationContainer } from '../navigation/ThemedNavigationContainer';
import { SiteMap } from './SiteMap';
import type { SiteMapProps } from './types';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
// The config that a native build embeds.
jest.mock('expo-constants', () => ({ expoConfig: {} }));
// The native view, whose methods jest-expo does not provide.
jest.mock('@expo/dom-webview', () => ({ WebView: 'WebView' }));

const SERVER_URL = 'http://127.0.0.1';
const SITE = {
  id: 'site-1',
  title: 'Harbour Depot',
  tone: 'primary',
  lat: 52.52,
  lng: 13.41,
  radiusM: 150,
} as const;

// Outside a release build, a DOM component loads from the bundler's address.
NativeModules.SourceCode.getConstants = () => ({ scriptURL: `${SERVER_URL}/index.bundle` });

function findNativeViews(typePattern: RegExp) {
  return screen.root.findAll(({ type }) => typeof type === 'string' && typePattern.test(type));
}

function getNativeView(typePattern: RegExp) {
  return findNativeViews(typePattern)[0]!;
}

async function renderMap(props: Partial<SiteMapProps> = {}, hasGoogleMapsKey = true) {
  Constants.expoConfig!.extra = { hasGoogleMapsKey };
  const platform = createMemoryPlatform({ url: SERVER_URL, clock: systemClock });
  const { markers = [SITE] } = props;
  await SiteMap.preload();
  render(
    <AppProviders platform={platform} Camera={() => null}>
      <ThemedNavigationContainer>
        <SiteMap tileKey="key-1" focus={{ key: 1, areas: markers }} markers={markers} {...props} />
      </ThemedNavigationContainer>
    </AppProviders>,
  );
  // The providers load the preferences, and then the map prunes its cache.
  await act(() => sleep(1));
  await act(() => sleep(1));
  for (const mapView of findNativeViews(/MapView/)) fireEvent(mapView, 'mapReady');
  return platform;
}

test('the map credits OpenStreetMap', async () => {
  await renderMap();
  expect(screen.getByRole('link', { name: '© OpenStreetMap contributors' })).toBeVisible();
});

test("UrlTile loads our server's tiles into the device's tile cache", async () => {
  await renderMap();
  expect(getNativeView(/UrlTile/).props).toMatchObject({
    urlTemplate: `${SERVER_URL}/tiles/{z}/{x}/{y}.png?key=key-1`,
    tileCachePath: '/mock/cache/tiles',
    offlineMode: false,
  });
});

test('UrlTile reads only the cache while the phone is offline', async () => {
  const platform = await renderMap();
  act(() => platform.network.goOffline());
  expect(getNativeView(/UrlTile/)).toHaveProp('offlineMode', true);
});

test('a geofence is drawn as a circle', async () => {
  await renderMap({ circles: [SITE] });
  expect(getNativeView(/Circle/).props).toMatchObject({
    center: { latitude: SITE.lat, longitude: SITE.lng },
    radius: 150,
  });
});

test('a press on a pin reports its id', async () => {
  const onMarkerPress = jest.fn();
  await renderMap({ onMarkerPress });
  fireEvent.press(screen.getByLabelText('Harbour Depot'));
  expect(onMarkerPress).toHaveBeenCalledWith('site-1');
});

test('2,000 sites create fewer than 60 native overlays', async () => {
  const sites = Array.from({ length: 2000 }, (_, index) => ({
    ...SITE,
    id: `site-${index}`,
    lng: SITE.lng + index * 0.0002,
  }));
  await renderMap({ markers: sites, circles: sites });
  const region = { latitude: SITE.lat, longitude: 13.61, latitudeDelta: 0.5, longitudeDelta: 0.5 };
  fireEvent(getNativeView(/MapView/), 'regionChangeComplete', { nativeEvent: { region } });
  const overlayCount = findNativeViews(/Marker|Circle/).length;
  expect(overlayCount).toBeGreaterThan(1);
  expect(overlayCount).toBeLessThan(60);
});

test('only Android replaces the native map when the build has no Google Maps key', async () => {
  await renderMap({}, false);
  expect(findNativeViews(/MapView/)).toHaveLength(Platform.OS === 'android' ? 0 : 1);
});

if (Platform.OS === 'android') {
  test('the Leaflet WebView receives the pins and a tile loader', async () => {
    await renderMap({}, false);
    const { initialProps } = getNativeView(/WebView/).props.injectedJavaScriptObject;
    expect(initialProps.props.markers).toMatchObject([{ id: 'site-1', shape: 'pin' }]);
    expect(initialProps.names).toContain('loadTile');
  });

  test('a press on a pin in the Leaflet WebView reaches the app', async () => {
    const onMarkerPress = jest.fn();
    await renderMap({ onMarkerPress }, false);
    const action = { uid: '1', actionId: 'onMarkerPress', args: ['site-1'] };
    const data = JSON.stringify({ type: '$$native_action', data: action });
    fireEvent(getNativeView(/WebView/), 'message', { nativeEvent: { data } });
    expect(onMarkerPress).toHaveBeenCalledWith('site-1');
  });
}
