import { EventEmitter } from 'node:events';

/**
 * Registers `members` as the Expo native module `name`, and returns its event emitter. A package
 * looks its native module up when it loads, so import each double before the code under test.
 */
export function installNativeModule(name: string, members: object) {
  const emitter = new EventEmitter();
  globalThis.expo.modules[name] = {
    ...members,
    __expo_module_name__: name,
    addListener(event: string, listener: (payload: unknown) => void) {
      emitter.on(event, listener);
      return { remove: () => emitter.off(event, listener) };
    },
  };
  return emitter;
}

/** Returns the error with which a call rejects when Swift throws an `Exception` with `code`. */
export function createNativeError(code: string) {
  return Object.assign(new Error(`The native function failed with code ${code}`), { code });
}

/** Resolves after all pending promise callbacks have run. */
export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}
