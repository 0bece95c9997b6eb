import { randomUUID } from 'node:crypto';

import { buildApp } from '@dingdot/backend/app';
import { createLogger } from '@dingdot/backend/core/logger';
import { purgeExpiredEvents } from '@dingdot/backend/events/purge';
import { createPushOutbox } from '@dingdot/backend/push/pushOutbox';
import { compilePageAssets } from '@dingdot/backend/ring-page/compileAssets';
import { createAppStoreVerifier } from '@dingdot/backend/subscriptions/appStoreVerifier';
import { MINUTE_MS } from '@dingdot/contract/time';
import { createFakeClock } from '@dingdot/dev/fakes/fakeClock';

import { createAppStoreSigner } from '../../support/appStoreSigner';

const pageAssets = await compilePageAssets();

/** Records each attempt. `queuedResults` scripts the next attempts; an Error makes one reject. */
function createRecordingPushSender() {
  const messages = [];
  const queuedResults = [];
  return {
    messages,
    queuedResults,
    async send(message) {
      messages.push(message);
      const result = queuedResults.shift() ?? { status: 'completed' };
      if (result instanceof Error) throw result;
      return result;
    },
  };
}

/** The real app on `store`, with a settable clock and a client for each kind of user. */
export async function startTestBackend(store, config = {}) {
  const clock = createFakeClock();
  clock.setTime('2027-01-11T12:00:00Z');
  const pushSender = createRecordingPushSender();
  const appStore = await createAppStoreSigner({ clock });
  const logLines: string[] = [];
  const dependencies = {
    config: {
      publicUrl: 'https://ring.example.com',
      registrationLimitPerHour: 1_000_000,
      requestLimitPerMinute: 1_000_000,
      ...config,
    },
    store,
    pushSender,
    transactionVerifier: createAppStoreVerifier({
      bundleId: 'app.dingdot',
      rootSha256: appStore.rootSha256,
    }),
    clock,
    logger: createLogger('trace', { write: (line) => logLines.push(line) }),
    pageAssets,
  };
  const app = await buildApp(dependencies);

  async function sendRequest(method, url, payload?, headers = {}) {
    const response = await app.inject({ method, url, payload, headers });
    const isJson =
      method !== 'HEAD' && response.headers['content-type']?.startsWith('application/json');
    const body = isJson ? response.json() : response.rawPayload;
    return { status: response.statusCode, headers: response.headers, body };
  }

  function sendRing(dot, payload = {}, headers = {}) {
    return sendRequest('POST', `/ring/${dot.token}`, payload, headers);
  }

  async function createOwner({ tier = 'free' } = {}) {
    const { ownerToken } = (await sendRequest('POST', '/owners')).body;
    const originalTransactionId = randomUUID();

    const owner = {
      ownerToken,
      sendRequest: (method, url, payload?) =>
        sendRequest(method, url, payload, { authorization: `Bearer ${ownerToken}` }),
      postToken: (fields = {}) =>
        owner.sendRequest('POST', '/tokens', {
          dotId: randomUUID(),
          label: 'Front',
          notesAllowed: true,
          photosAllowed: false,
          ...fields,
        }),
      createDot: async (fields = {}) => (await owner.postToken(fields)).body,
      patchDot: (dot, fields) => owner.sendRequest('PATCH', `/tokens/${dot.token}`, fields),
      rotateDot: (dot) => owner.sendRequest('POST', `/tokens/${dot.token}/rotate`),
      listDots: async () => (await owner.sendRequest('GET', '/tokens')).body.tokens,
      listChanges: async () => (await owner.sendRequest('GET', '/events')).body.events,
      listEvents: async () => (await owner.listChanges()).filter((event) => !event.deleted),
      signTransaction: (fields = {}) =>
        appStore.signTransaction({ originalTransactionId, ...fields }),
      signRenewalInfo: (fields = {}) =>
        appStore.signRenewalInfo({ originalTransactionId, ...fields }),
      submitTransaction: (signedTransaction, signedRenewalInfo?) =>
        owner.sendRequest('PUT', '/subscription', { signedTransaction, signedRenewalInfo }),
      upgrade: () => owner.submitTransaction(owner.signTransaction()),
      downgrade: () =>
        owner.submitTransaction(owner.signTransaction({ expiresDate: clock.now().getTime() })),
    };
    if (tier === 'premium') await owner.upgrade();
    return owner;
  }

  return {
    app,
    appStore,
    clock,
    logLines,
    pushSender,
    createOwner,
    sendRing,
    sendRequest,

    /** Rings after the rate limit has passed, and resolves with the event's id. */
    async createEvent(dot, payload = {}) {
      clock.advance(3 * MINUTE_MS);
      return (await sendRing(dot, payload)).body.eventId;
    },
    purgeEvents: () => purgeExpiredEvents(dependencies),
    retryPushes: () => createPushOutbox(dependencies).retryDuePushes(),
  };
}
