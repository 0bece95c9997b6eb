import { DOT_LIMITS } from '@dingdot/contract/tiers';

import type { Repositories } from '../core/store';
import { createDowngradePush } from '../push/pendingPushes';
import type { PendingPush } from '../push/pushRepository';

/** Resumes the dots that a downgrade paused. Photo acceptance stays off. */
export async function upgradeOwner(
  { owners, tokens }: Repositories,
  ownerId: string,
): Promise<void> {
  await owners.update(ownerId, { tier: 'premium', downgradedAt: null });
  for (const { token, pausedByDowngrade } of await tokens.listUnrevoked(ownerId)) {
    if (pausedByDowngrade) await tokens.update(token, { active: true, pausedByDowngrade: false });
  }
}

/** Keeps the oldest active dot. If it pauses others, stores and returns a push that names them. */
export async function downgradeOwner(
  { owners, tokens, pushes }: Repositories,
  ownerId: string,
  now: Date,
): Promise<PendingPush | null> {
  await owners.update(ownerId, { tier: 'free', downgradedAt: now });

  const dots = await tokens.listUnrevoked(ownerId);
  for (const { token } of dots) await tokens.update(token, { photosAllowed: false });

  const excessDots = dots.filter(({ active }) => active).slice(DOT_LIMITS.free);
  if (excessDots.length === 0) return null;
  for (const { token } of excessDots) {
    await tokens.update(token, { active: false, pausedByDowngrade: true });
  }

  const push = createDowngradePush(
    ownerId,
    excessDots.map(({ label }) => label),
    now,
  );
  await pushes.insert(push);
  return push;
}
