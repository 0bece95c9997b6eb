import { createNativeError, installNativeModule } from './nativeModule';

const AFTER_FIRST_UNLOCK = 0;
const WHEN_UNLOCKED = 5;

function createState() {
  return {
    items: new Map<string, { value: string; accessibility: number }>(),
    lockState: 'unlocked' as 'unlocked' | 'locked' | 'beforeFirstUnlock',
  };
}

export const keychain = createState();

beforeEach(() => {
  Object.assign(keychain, createState());
});

function isAccessible(accessibility: number) {
  if (keychain.lockState === 'locked') return accessibility === AFTER_FIRST_UNLOCK;
  return keychain.lockState === 'unlocked';
}

installNativeModule('ExpoSecureStore', {
  AFTER_FIRST_UNLOCK,
  WHEN_UNLOCKED,
  async getValueWithKeyAsync(key: string) {
    const item = keychain.items.get(key);
    if (item && !isAccessible(item.accessibility)) throw createNativeError('ERR_KEY_CHAIN');
    return item?.value ?? null;
  },
  async setValueWithKeyAsync(value: string, key: string, { keychainAccessible = WHEN_UNLOCKED }) {
    keychain.items.set(key, { value, accessibility: keychainAccessible });
  },
  async deleteValueWithKeyAsync(key: string) {
    keychain.items.delete(key);
  },
});
