import type { KeyValueStore } from '@dingdot/frontend/services/ports';
import { createStore } from 'zustand/vanilla';

import { createFaultInjector } from './faultInjector';

/** Rejects a key that does not match `keyPattern`, as the keychain does. */
export function createFakeKeyValueStore(keyPattern = /./) {
  const state = createStore<{ items: Record<string, string | undefined> }>(() => ({ items: {} }));
  const faults = createFaultInjector<keyof KeyValueStore>();

  async function beginOperation(operation: keyof KeyValueStore, key: string) {
    await faults.intercept(operation);
    if (!keyPattern.test(key)) throw new Error(`Key "${key}" does not match ${String(keyPattern)}`);
  }

  const port: KeyValueStore = {
    async getItem(key) {
      await beginOperation('getItem', key);
      return state.getState().items[key] ?? null;
    },
    async setItem(key, value) {
      await beginOperation('setItem', key);
      state.setState(({ items }) => ({ items: { ...items, [key]: value } }));
    },
    async removeItem(key) {
      await beginOperation('removeItem', key);
      const { [key]: removedValue, ...items } = state.getState().items;
      if (removedValue !== undefined) state.setState({ items });
    },
  };

  return {
    ...port,
    state,
    faults,
    getItems: () => state.getState().items,
    clear: () => state.setState({ items: {} }),
  };
}
