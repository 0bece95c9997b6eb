import { DAY_MS } from './time';

export const TIERS = ['free', 'premium'] as const;
export type Tier = (typeof TIERS)[number];

export const DOT_LIMITS: Record<Tier, number> = { free: 1, premium: 10 };

export const FREE_HISTORY_DAYS = 7;
/** On the free tier, an event is stored for this long after the ring. */
export const FREE_RETENTION_MS = 14 * DAY_MS;
/** No event is purged for this long after a downgrade, so that an upgrade restores everything. */
export const DOWNGRADE_RETENTION_MS = 7 * DAY_MS;

export const BILLING_PERIODS = ['monthly', 'yearly'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

export function getProductId(bundleId: string, period: BillingPeriod): string {
  return `${bundleId}.premium.${period}`;
}

/** Returns the creation time of the oldest event that `tier` shows, or null if it shows all. */
export function getHistoryCutoff(tier: Tier, now: Date): Date | null {
  return tier === 'free' ? new Date(now.getTime() - FREE_HISTORY_DAYS * DAY_MS) : null;
}

/** Returns the time from which a former subscriber's older events are purged. */
export function getPurgeStart(downgradedAt: Date): Date {
  return new Date(downgradedAt.getTime() + DOWNGRADE_RETENTION_MS);
}
