import type {
  DeviceRegistration,
  OwnerRegistration,
  Preferences,
} from '@dingdot/contract/schemas/owners';
import type { Clock } from '@dingdot/contract/time';
import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { OwnerNotFoundError, type Store } from '../core/store';

const MAX_DEVICES_PER_OWNER = 20;

/** An owner token has 256 random bits, so its hash needs no salt or stretching. */
function hashOwnerToken(ownerToken: string): string {
  return createHash('sha256').update(ownerToken).digest('base64url');
}

export function createOwnerService({ store, clock }: { store: Store; clock: Clock }) {
  return {
    async registerOwner(): Promise<OwnerRegistration> {
      const ownerToken = randomBytes(32).toString('base64url');
      await store.owners.insert({
        id: randomUUID(),
        tokenHash: hashOwnerToken(ownerToken),
        tier: 'free',
        downgradedAt: null,
        muteSchedule: null,
        lastChangeAt: null,
        revision: 0,
      });
      return { ownerToken };
    },

    findOwnerId(ownerToken: string): Promise<string | null> {
      return store.owners.findIdByTokenHash(hashOwnerToken(ownerToken));
    },

    eraseOwner(ownerId: string): Promise<void> {
      return store.withOwnerLock(ownerId, async ({ owners, subscriptions }) => {
        const linkedSubscriptions = await subscriptions.listByOwner(ownerId);
        await owners.delete(ownerId);
        for (const { id } of linkedSubscriptions) await subscriptions.deleteIfUnlinked(id);
      });
    },

    registerDevice(ownerId: string, device: DeviceRegistration): Promise<void> {
      return store.withOwnerLock(ownerId, async ({ devices }) => {
        // Reinstalls leave stale device tokens, so the oldest are evicted to admit a new one.
        const otherDevices = (await devices.listByOwner(ownerId)).filter(
          ({ deviceToken }) => deviceToken !== device.deviceToken,
        );
        for (const { deviceToken } of otherDevices.slice(MAX_DEVICES_PER_OWNER - 1)) {
          await devices.delete(ownerId, deviceToken);
        }
        await devices.save({ ...device, ownerId, registeredAt: clock.now() });
      });
    },

    unregisterDevice(ownerId: string, deviceToken: string): Promise<void> {
      return store.withOwnerLock(ownerId, ({ devices }) => devices.delete(ownerId, deviceToken));
    },

    async getPreferences(ownerId: string): Promise<Preferences> {
      const owner = await store.owners.findById(ownerId);
      if (!owner) throw new OwnerNotFoundError();
      return { muteSchedule: owner.muteSchedule };
    },

    async savePreferences(ownerId: string, preferences: Preferences): Promise<Preferences> {
      await store.withOwnerLock(ownerId, ({ owners }) => owners.update(ownerId, preferences));
      return preferences;
    },
  };
}

export type OwnerService = ReturnType<typeof createOwnerService>;
