import {
  DENIED_PERMISSION,
  GRANTED_PERMISSION,
  nativeLocation,
} from '../../../../test/phone/expoModules';
import { Platform } from 'react-native';
import { locator } from './locator';

function createLocation(latitude: number, ageMs = 0) {
  return { coords: { latitude, longitude: 13, accuracy: null }, timestamp: Date.now() - ageMs };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(GRANTED_PERMISSION);
  nativeLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(null);
});

test('a position keeps an unknown accuracy and the mock flag', async () => {
  nativeLocation.getCurrentPositionAsync.mockResolvedValue({ ...createLocation(52), mocked: true });
  expect(await locator.getPosition(5000)).toEqual({
    position: { lat: 52, lng: 13, accuracyM: null, mocked: true },
  });
});

test('a missing permission is reported without a prompt', async () => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(DENIED_PERMISSION);
  expect(await locator.getPosition(5000)).toEqual({ failure: 'Denied' });
  expect(nativeLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('disabled location services are reported', async () => {
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await locator.getPosition(5000)).toEqual({ failure: 'Disabled' });
});

test('a request that the system never answers times out', async () => {
  const result = locator.getPosition(5000);
  await jest.advanceTimersByTimeAsync(5000);
  expect(await result).toEqual({ failure: 'Timeout' });
});

test('a recent fix is used when the precise one times out', async () => {
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(createLocation(51));
  const result = locator.getPosition(5000);
  await jest.advanceTimersByTimeAsync(5000);
  expect(await result).toMatchObject({ position: { lat: 51 } });
  expect(nativeLocation.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 15_000 });
});

test('an old timestamp causes a second request on iOS only', async () => {
  nativeLocation.getCurrentPositionAsync
    .mockResolvedValueOnce(createLocation(40, 600_000))
    .mockResolvedValue(createLocation(52));
  const expectedLat = Platform.OS === 'ios' ? 52 : 40;
  expect(await locator.getPosition(5000)).toMatchObject({ position: { lat: expectedLat } });
});

test('a watch reports each position', async () => {
  const listener = jest.fn();
  const unsubscribe = locator.watchPosition(listener);
  await jest.advanceTimersByTimeAsync(0);
  const [watchId] = nativeLocation.watchPositionImplAsync.mock.lastCall;
  nativeLocation.emit('Expo.locationChanged', { watchId, location: createLocation(52) });
  unsubscribe();
  expect(listener).toHaveBeenCalledWith({ position: { lat: 52, lng: 13, accuracyM: null } });
});

test('a watch that is cancelled while it starts is removed', async () => {
  const unsubscribe = locator.watchPosition(jest.fn());
  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);
  expect(nativeLocation.removeWatchAsync).toHaveBeenCalled();
});
