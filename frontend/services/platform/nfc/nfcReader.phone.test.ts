import { nativeNfcManager } from '../../../../test/phone/nativeModules';
import { Platform } from 'react-native';
import { Ndef } from 'react-native-nfc-manager';
import { nfcReader } from './nfcReader';

const CANCEL_ERROR = Platform.OS === 'ios' ? 'NFCError:200' : 'cancelled';

function mockResult(method: jest.Mock, result?: unknown) {
  method.mockImplementation((...args) => args.at(-1)(null, result));
}

function mockError(method: jest.Mock, error: string) {
  method.mockImplementation((...args) => args.at(-1)(error));
}

function readTag(signal = new AbortController().signal) {
  return nfcReader.readTextRecords('Hold phone to tag', signal);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockResult(nativeNfcManager.isSupported, true);
  mockResult(nativeNfcManager.start);
  mockResult(nativeNfcManager.hasTagEventRegistration, false);
  mockResult(nativeNfcManager.registerTagEvent);
  mockResult(nativeNfcManager.unregisterTagEvent);
  mockResult(nativeNfcManager.requestTechnology, 'Ndef');
  mockResult(nativeNfcManager.cancelTechnologyRequest);
  mockResult(nativeNfcManager.getTag, {});
});

afterEach(() => jest.runAllTimersAsync());

test('a phone without NFC is unsupported and the manager is not started', async () => {
  mockResult(nativeNfcManager.isSupported, false);
  expect(await nfcReader.getStatus()).toBe('Unsupported');
  expect(nativeNfcManager.start).not.toHaveBeenCalled();
});

test('NFC can be switched off on Android only', async () => {
  mockResult(nativeNfcManager.isEnabled, false);
  expect(await nfcReader.getStatus()).toBe(Platform.OS === 'android' ? 'Disabled' : 'Ready');
});

test('every text record is returned and other records are skipped', async () => {
  mockResult(nativeNfcManager.getTag, {
    ndefMessage: [
      Ndef.uriRecord('https://example.com'),
      Ndef.textRecord('Tür'),
      Ndef.textRecord('site:abc'),
    ],
  });
  expect(await readTag()).toEqual(['Tür', 'site:abc']);
});

test.each([
  ['little-endian with a BOM', Buffer.from('\uFEFFsite:abc', 'utf16le')],
  ['big-endian with a BOM', Buffer.from('\uFEFFsite:abc', 'utf16le').swap16()],
  ['big-endian without a BOM', Buffer.from('site:abc', 'utf16le').swap16()],
])('UTF-16 text is decoded when it is %s', async (_encoding, textBytes) => {
  const payload = [0x82, ...Buffer.from('en'), ...textBytes];
  mockResult(nativeNfcManager.getTag, { ndefMessage: [{ tnf: 1, type: [0x54], payload }] });
  expect(await readTag()).toEqual(['site:abc']);
});

test('a blank tag has no records', async () => {
  expect(await readTag()).toEqual([]);
});

test('a cancellation by the user resolves to null', async () => {
  mockError(nativeNfcManager.requestTechnology, CANCEL_ERROR);
  expect(await readTag()).toBeNull();
});

test('a failed read rejects and ends the request', async () => {
  mockError(nativeNfcManager.getTag, 'Tag was lost');
  await expect(readTag()).rejects.toThrow('Tag was lost');
  expect(nativeNfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});

test('aborting the signal cancels the pending request', async () => {
  const controller = new AbortController();
  nativeNfcManager.requestTechnology.mockImplementation((_technologies, _options, callback) => {
    controller.abort();
    callback(CANCEL_ERROR);
  });
  expect(await readTag(controller.signal)).toBeNull();
  expect(nativeNfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('a second read waits until the first has stopped listening', async () => {
    await readTag();
    void readTag();
    await jest.advanceTimersByTimeAsync(999);
    expect(nativeNfcManager.requestTechnology).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(nativeNfcManager.requestTechnology).toHaveBeenCalledTimes(2);
  });
}
