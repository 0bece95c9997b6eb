import { convertDotToRecord, convertTokenToDot } from '@dingdot/frontend/domain/dots';
import { encodeDotRecord, encodeOwnerRecord } from '@dingdot/frontend/services/cloud/cloudRecords';
import { createDeviceRecords } from '@dingdot/frontend/services/session/deviceRecords';

import type { ControlClient } from '../backend/controlClient';
import type { DotSeed, SeededOwner } from '../backend/controlSchemas';
import type { FakeServices } from '../fakes/fakeServices';

export type DotArrangement = DotSeed & { locationLabel?: string };

export interface OwnerArrangement {
  /** With 'expired', the dots were created on Premium and the backend has since downgraded. */
  tier?: 'free' | 'premium' | 'expired';
  dots?: DotArrangement[];
}

/** Creates an owner on `backend`, and makes `services` that owner's onboarded device. */
export async function arrangeOwner(
  services: FakeServices,
  backend: ControlClient,
  { tier = 'free', dots = [] }: OwnerArrangement = {},
): Promise<SeededOwner> {
  const storeAccount = services.billing.account;
  const cloudAccount = services.cloudStore.getAccount();

  if (tier !== 'free') storeAccount.startSubscription();
  const purchase = storeAccount.getEntitlement().latestPurchase;
  const owner = await backend.seedOwner({ purchase, dots });
  const { ownerToken } = owner;

  cloudAccount.putRecord(encodeOwnerRecord(ownerToken));
  for (const [index, token] of owner.tokens.entries()) {
    const locationLabel = dots[index]?.locationLabel ?? null;
    const dot = convertTokenToDot(token, { locationLabel, lastRingAt: null });
    cloudAccount.putRecord(encodeDotRecord(convertDotToRecord(dot)));
  }

  if (tier === 'expired') await backend.sendPurchase(ownerToken, storeAccount.expireSubscription());

  const deviceRecords = createDeviceRecords(services);
  await deviceRecords.identity.write({
    accountId: cloudAccount.getId(),
    ownerToken,
    isErasurePending: false,
  });
  await deviceRecords.onboarding.write({ isComplete: true });
  services.notificationService.setPermission('granted');
  return owner;
}
