import path from 'node:path';

import { App } from '@dingdot/frontend/App';
import { NativeTimePicker } from '@dingdot/frontend/services/adapters/NativeTimePicker';
import type { Services } from '@dingdot/frontend/services/ports';
import { act, render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { AppState } from 'react-native';

const routeContext = getMockContext(path.join(__dirname, '../../../frontend/app'));

// Compiling the screens here keeps it out of the first test's timeout.
routeContext.keys().forEach((key) => routeContext(key));

const appStateListeners = new Set<(state: string) => void>();

AppState.currentState = 'active';
AppState.addEventListener = (type, listener) => {
  if (type === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
}

/** After `signal` aborts, the calls of `port` never settle, as in a process that has ended. */
function bindToProcess<Port extends object>(port: Port, signal: AbortSignal): Port {
  return new Proxy(port, {
    get:
      (target, method) =>
      (...args) =>
        signal.aborted ? new Promise(() => undefined) : target[method](...args),
  });
}

/** Renders the app, and returns the function that terminates it. */
export function startAppProcess(services: Omit<Services, 'TimePicker'>, location: string) {
  const controller = new AbortController();
  const processServices = {
    ...services,
    TimePicker: NativeTimePicker,
    cacheStore: bindToProcess(services.cacheStore, controller.signal),
    cloudStore: bindToProcess(services.cloudStore, controller.signal),
    secretStore: bindToProcess(services.secretStore, controller.signal),
  };
  const { unmount } = render(
    <App services={processServices} routeContext={routeContext} location={location} />,
  );

  return () => {
    controller.abort();
    unmount();
  };
}
