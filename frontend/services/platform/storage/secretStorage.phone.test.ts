import { nativeSecureStore } from '../../../../test/phone/expoModules';
import { secretStorage } from './secretStorage';

test('a secret is readable while the phone is locked and stays on this device', async () => {
  await secretStorage.setItem('token', 'secret');
  expect(nativeSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('secret', 'token', {
    keychainAccessible: nativeSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a key may hold characters that SecureStore refuses', async () => {
  nativeSecureStore.getValueWithKeyAsync.mockResolvedValue('secret');
  expect(await secretStorage.getItem('user:1/token')).toBe('secret');
});

test('a failed read rejects instead of reporting an absent key', async () => {
  nativeSecureStore.getValueWithKeyAsync.mockRejectedValue(new Error('Keychain is locked'));
  await expect(secretStorage.getItem('token')).rejects.toThrow('Keychain is locked');
});
