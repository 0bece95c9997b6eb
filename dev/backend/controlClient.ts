import type { RingReceipt } from '@dingdot/contract/schemas/rings';
import type { SignedPurchase } from '@dingdot/contract/schemas/subscription';
import type { TokenList } from '@dingdot/contract/schemas/tokens';
import axios from 'axios';

import type { RecordedPush } from '../fakes/fakeNotificationService';
import type {
  DevBackendStatus,
  Fault,
  OwnerSeed,
  SamplePhoto,
  SeededOwner,
} from './controlSchemas';

export type ControlClient = ReturnType<typeof createControlClient>;

/** Returns a client for the `/dev` routes of the dev backend at `url`. */
export function createControlClient(url: string) {
  const http = axios.create({ baseURL: url, proxy: false });
  const getOwnerRequestConfig = (ownerToken: string) => ({
    headers: { Authorization: `Bearer ${ownerToken}` },
  });

  return {
    url,
    getStatus: async () => (await http.get<DevBackendStatus>('/dev/status')).data,
    /** Resolves with the calls of the fake `PushSender`, oldest first. */
    listPushes: async () => (await http.get<RecordedPush[]>('/dev/pushes')).data,

    /** Stops the backend's clock at `time`. */
    setTime: async (time: Date | string) => {
      await http.put('/dev/clock', { time });
    },
    advanceClock: async (durationMs: number) => {
      await http.post('/dev/clock/advance', { durationMs });
    },

    addFault: async (fault: Fault) => {
      await http.post('/dev/faults', fault);
    },
    /** Also resumes the requests that hang. */
    clearFaults: async () => {
      await http.delete('/dev/faults');
    },

    seedOwner: async (seed: OwnerSeed) => (await http.post<SeededOwner>('/dev/owners', seed)).data,
    getPhoto: async (photo: SamplePhoto) =>
      (await http.get<ArrayBuffer>(`/dev/photos/${photo}`, { responseType: 'arraybuffer' })).data,
    /** Rings through the public route, and rejects if that refuses. */
    ring: async (token: string, content: { note?: string; photo?: SamplePhoto } = {}) =>
      (await http.post<RingReceipt>(`/dev/rings/${token}`, content)).data,

    listTokens: async (ownerToken: string) =>
      (await http.get<TokenList>('/tokens', getOwnerRequestConfig(ownerToken))).data.tokens,
    sendPurchase: async (ownerToken: string, purchase: SignedPurchase) => {
      await http.put('/subscription', purchase, getOwnerRequestConfig(ownerToken));
    },
  };
}
