import type { AxiosRequestConfig } from 'axios';
import { Image } from 'expo-image';

import { ApiError, getFailureKind } from './api/apiError';
import { createConnectionStore } from './api/connectionStore';
import { authorizeRequests, createHttpClient } from './api/httpClient';
import { createOwnerApi } from './api/ownerApi';
import { createPublicApi } from './api/publicApi';
import type { Services } from './ports';
import { createSerialQueue } from './serialQueue';
import { createDeviceRecords } from './session/deviceRecords';
import { createSession } from './session/session';
import { createSessionStore, selectOwnerToken } from './session/sessionStore';
import { createEventSync } from './sync/eventSync';
import { createPersistOptions } from './sync/persistence';
import { createQueryClient, restartQueries } from './sync/queryClient';
import { CLOUD_FULL_QUERY_KEY, OWNER_QUERY_KEY } from './sync/queryKeys';

/** Creates the state and the clients of one running app. */
export function createAppContainer(services: Services) {
  const queryClient = createQueryClient();
  const persistOptions = createPersistOptions(services.cacheStore);
  const connectionStore = createConnectionStore();
  const sessionStore = createSessionStore();
  const deviceRecords = createDeviceRecords(services);
  const sendRequest = createHttpClient(services.apiUrl, connectionStore);
  const publicApi = createPublicApi(sendRequest);
  // One queue orders all iCloud access, so that no repair runs during an erasure or a sign-in.
  const enqueueCloudTask = createSerialQueue();
  const ownerApi = createOwnerApi(sendOwnerRequest);
  const eventSync = createEventSync(ownerApi);

  async function clearOwnerCache() {
    eventSync.discardDownload();
    void queryClient.resetQueries({ queryKey: OWNER_QUERY_KEY });
    await Promise.all([
      persistOptions.persister.removeClient(),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
      services.exportService.deleteExports(),
      services.photoPicker.deletePhoto(),
      services.notificationService.dismissAll(),
      services.notificationService.setBadgeCount(0),
    ]);
  }

  const session = createSession({
    services,
    store: sessionStore,
    deviceRecords,
    publicApi,
    getOwnerApi: (ownerToken) => createOwnerApi(authorizeRequests(sendRequest, ownerToken)),
    enqueueCloudTask,
    clearOwnerCache,
    onOwnerChange: () => void restartQueries(queryClient, OWNER_QUERY_KEY),
    onCloudFull: () => queryClient.setQueryData(CLOUD_FULL_QUERY_KEY, true),
  });

  const getOwnerToken = () => selectOwnerToken(sessionStore.getState());

  async function sendOwnerRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const ownerToken = getOwnerToken();
    if (ownerToken === null) throw new ApiError('unauthorized');
    try {
      const body = await authorizeRequests(sendRequest, ownerToken)<Body>(config);
      // A late response for the previous owner must not reach the next owner's cache.
      if (ownerToken !== getOwnerToken()) throw new ApiError('unauthorized');
      return body;
    } catch (error) {
      if (getFailureKind(error) === 'unauthorized') session.verifyOwner();
      throw error;
    }
  }

  return {
    services,
    queryClient,
    persistOptions,
    connectionStore,
    sessionStore,
    session,
    deviceRecords,
    enqueueCloudTask,
    publicApi,
    ownerApi,
    eventSync,
  };
}

export type AppContainer = ReturnType<typeof createAppContainer>;
