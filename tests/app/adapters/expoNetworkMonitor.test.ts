import { flushPromises } from './doubles/nativeModule';
import { changeConnectivity, network } from './doubles/network';

import { expoNetworkMonitor } from '@dingdot/frontend/services/adapters/expoNetworkMonitor';

let unsubscribe: () => void;

function collectStates() {
  const states = [];
  unsubscribe = expoNetworkMonitor.subscribeToConnectivity((state) => states.push(state));
  return states;
}

afterEach(() => unsubscribe());

test('a listener receives the current state and then each change', async () => {
  network.isConnected = false;
  const states = collectStates();
  await flushPromises();

  changeConnectivity(true);

  expect(states).toEqual([false, true]);
});

test('an initial state that resolves after a change is discarded', async () => {
  const states = collectStates();

  changeConnectivity(false);
  await flushPromises();

  expect(states).toEqual([false]);
});

test('a listener receives nothing after it unsubscribes', async () => {
  const states = collectStates();

  unsubscribe();
  changeConnectivity(false);
  await flushPromises();

  expect(states).toEqual([]);
});
