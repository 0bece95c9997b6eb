import { ApiError, ignoreFailure } from '../api/apiError';
import type { OwnerApi } from '../api/ownerApi';
import type { PublicApi } from '../api/publicApi';
import { deleteAllRecords, getSignedInAccountId, isSignedOutError } from '../cloud/cloudAccount';
import type { Services } from '../ports';
import type { EnqueueTask } from '../serialQueue';
import type { DeviceRecords, Identity } from './deviceRecords';
import { syncOwnerToken } from './ownerTokenSync';
import { classifySessionFailure, type SessionState, type SessionStore } from './sessionStore';

interface SessionOptions {
  services: Pick<Services, 'cloudStore' | 'notificationService'>;
  store: SessionStore;
  deviceRecords: DeviceRecords;
  publicApi: PublicApi;
  getOwnerApi: (ownerToken: string) => OwnerApi;
  enqueueCloudTask: EnqueueTask;
  clearOwnerCache: () => Promise<void>;
  /** Called when the owner's data must be fetched and saved to iCloud again. */
  onOwnerChange: () => void;
  /** Called when iCloud has no storage left for the owner token. */
  onCloudFull: () => void;
}

/** Decides who the owner is. It is the only writer of `store`. */
export function createSession(options: SessionOptions) {
  const { services, store, deviceRecords, publicApi, getOwnerApi } = options;
  const { enqueueCloudTask, clearOwnerCache, onOwnerChange, onCloudFull } = options;
  const { cloudStore, notificationService } = services;
  let isVerificationQueued = false;

  const setState = (state: SessionState) => store.setState(state, true);
  const getStatus = () => store.getState().status;

  function blockSession(error: unknown) {
    setState({ status: 'blocked', failure: classifySessionFailure(error) });
  }

  /** Stops showing and loading the current owner's data. */
  async function closeOwner(status: 'welcome' | 'connecting') {
    setState({ status });
    await deviceRecords.onboarding.remove();
    await clearOwnerCache();
  }

  async function forgetErasedOwner() {
    // During onboarding, the owner has already asked to start again.
    await closeOwner(getStatus() === 'ready' ? 'welcome' : 'connecting');
    await deviceRecords.device.remove();
    await deviceRecords.identity.remove();
  }

  /** Completes an interrupted erasure if it reached the backend, and otherwise cancels it. */
  async function settlePendingErasure(identity: Identity) {
    const ownerApi = getOwnerApi(identity.ownerToken);
    const isOwnerKnown = (await ignoreFailure('unauthorized', ownerApi.listTokens())) !== null;
    if (isOwnerKnown) {
      await deviceRecords.identity.write({ ...identity, isErasurePending: false });
    } else {
      await deleteAllRecords(cloudStore);
      await forgetErasedOwner();
    }
  }

  async function leaveAccount({ ownerToken }: Identity) {
    await closeOwner('connecting');
    const device = await deviceRecords.device.read();
    if (device) {
      const { pushRegistry } = getOwnerApi(ownerToken);
      await ignoreFailure('unauthorized', pushRegistry.unregister(device.deviceToken));
    }
    await deviceRecords.identity.remove();
  }

  async function adoptIdentity(accountId: string, ownerToken: string) {
    // Clearing twice also drops what the previous owner loaded during the keychain write.
    await clearOwnerCache();
    await deviceRecords.identity.write({ accountId, ownerToken, isErasurePending: false });
    if (getStatus() === 'ready') {
      setState({ status: 'ready', ownerToken });
      await clearOwnerCache();
    }
  }

  async function completeOnboarding(ownerToken: string) {
    await deviceRecords.onboarding.write({ isComplete: true });
    setState({ status: 'ready', ownerToken });
  }

  async function resolveOwner(): Promise<void> {
    if (getStatus() === 'welcome') return;
    const accountId = await getSignedInAccountId(cloudStore);
    const identity = await deviceRecords.identity.read();

    if (identity && identity.accountId !== accountId) {
      await leaveAccount(identity);
      return resolveOwner();
    }
    if (identity?.isErasurePending) {
      await settlePendingErasure(identity);
      return resolveOwner();
    }

    const adoptToken = (ownerToken: string) => adoptIdentity(accountId, ownerToken);
    const result = await syncOwnerToken(
      { cloudStore, accountId, publicApi, getOwnerApi, adoptToken },
      identity?.ownerToken ?? null,
    );
    if (result.outcome === 'erased') {
      await forgetErasedOwner();
      return resolveOwner();
    }

    if (getStatus() === 'ready') {
      if (result.outcome === 'uploaded') onOwnerChange();
    } else if ((await notificationService.getPermission()) === 'undetermined') {
      setState({ status: 'notificationPrompt', ownerToken: result.ownerToken });
    } else {
      await completeOnboarding(result.ownerToken);
    }
  }

  /** Checks the owner against iCloud and the backend. Only a sign-out interrupts a ready app. */
  function verifyOwner(): void {
    if (isVerificationQueued || getStatus() === 'starting') return;
    isVerificationQueued = true;
    void enqueueCloudTask(async () => {
      isVerificationQueued = false;
      try {
        await resolveOwner();
      } catch (error) {
        if (getStatus() !== 'ready' || isSignedOutError(error)) blockSession(error);
        else if (classifySessionFailure(error) === 'cloudFull') onCloudFull();
      }
    });
  }

  /** Reads only the device, so that a returning owner waits for neither iCloud nor the backend. */
  async function restoreSession(): Promise<void> {
    try {
      const identity = await deviceRecords.identity.read();
      const onboarding = await deviceRecords.onboarding.read();
      const isOnboarded = identity && onboarding?.isComplete;
      setState(
        isOnboarded ? { status: 'ready', ownerToken: identity.ownerToken } : { status: 'welcome' },
      );
      verifyOwner();
    } catch (error) {
      blockSession(error);
    }
  }

  function connectOwner(): void {
    setState({ status: 'connecting' });
    verifyOwner();
  }

  async function finishNotificationPrompt(): Promise<void> {
    const state = store.getState();
    if (state.status !== 'notificationPrompt') return;
    await completeOnboarding(state.ownerToken).catch(blockSession);
  }

  async function eraseOwner(): Promise<void> {
    // A verification that was queued earlier has finished an interrupted erasure.
    if (getStatus() === 'welcome') return;

    // Nothing is erased unless iCloud is reachable and belongs to this owner.
    const accountId = await getSignedInAccountId(cloudStore);
    const identity = await deviceRecords.identity.read();
    if (identity?.accountId !== accountId) throw new ApiError('unauthorized');

    await deviceRecords.identity.write({ ...identity, isErasurePending: true });
    await ignoreFailure('unauthorized', getOwnerApi(identity.ownerToken).deleteOwner());
    await deleteAllRecords(cloudStore);
    await forgetErasedOwner();
  }

  return {
    restoreSession,
    verifyOwner,
    connectOwner,
    finishNotificationPrompt,
    eraseOwner: () => enqueueCloudTask(eraseOwner),
  };
}
