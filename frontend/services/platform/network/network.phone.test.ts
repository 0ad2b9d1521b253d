import { nativeNetInfo } from '../../../../test/phone/nativeModules';
import { DeviceEventEmitter } from 'react-native';
import { createNetwork } from './network';

const fetchMock = jest.fn();

async function subscribeToNetwork(healthStatus: number) {
  fetchMock.mockResolvedValue({ status: healthStatus });
  const listener = jest.fn();
  createNetwork('https://time.example.com').subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock;
  nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
});

test('reachability is probed only at our own server', async () => {
  await subscribeToNetwork(200);
  const urls = new Set(fetchMock.mock.calls.map(([url]) => url));
  expect([...urls]).toEqual(['https://time.example.com/health']);
});

test('a connection that cannot reach the server is offline', async () => {
  expect(await subscribeToNetwork(502)).toHaveBeenLastCalledWith(false);
});

test('each change is reported once', async () => {
  const listener = await subscribeToNetwork(200);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  expect(listener.mock.calls).toEqual([[true], [false]]);
});
