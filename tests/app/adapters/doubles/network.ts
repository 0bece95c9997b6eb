import { installNativeModule } from './nativeModule';

export const network = { isConnected: true };

beforeEach(() => {
  network.isConnected = true;
});

const emitter = installNativeModule('ExpoNetwork', {
  getNetworkStateAsync: async () => ({ ...network }),
});

export function changeConnectivity(isConnected: boolean) {
  network.isConnected = isConnected;
  emitter.emit('onNetworkStateChanged', { isConnected });
}
