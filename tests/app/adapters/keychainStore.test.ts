import { keychain } from './doubles/keychain';

import { keychainStore } from '@dingdot/frontend/services/adapters/keychainStore';

test('a stored value is readable while the device is locked', async () => {
  await keychainStore.setItem('identity', 'secret');

  keychain.lockState = 'locked';

  expect(await keychainStore.getItem('identity')).toBe('secret');
});

test('a removed key reads as null', async () => {
  await keychainStore.setItem('identity', 'secret');

  await keychainStore.removeItem('identity');

  expect(await keychainStore.getItem('identity')).toBeNull();
});

test('a failed read rejects instead of reporting a missing key', async () => {
  await keychainStore.setItem('identity', 'secret');

  keychain.lockState = 'beforeFirstUnlock';

  await expect(keychainStore.getItem('identity')).rejects.toMatchObject({ code: 'ERR_KEY_CHAIN' });
});
