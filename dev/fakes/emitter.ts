import type { Unsubscribe } from '@dingdot/frontend/services/ports';

export function createEmitter<Value = void>() {
  const listeners = new Set<(value: Value) => void>();

  return {
    subscribe: (listener: (value: Value) => void): Unsubscribe => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}
