import { format } from 'date-fns/format';

interface PremiumTerm {
  expiresAt: string | null;
  /** Null if this device's store account does not hold the subscription. */
  willRenew: boolean | null;
}

/** Says what happens at the end of the paid period. */
export function formatPremiumTerm({ expiresAt, willRenew }: PremiumTerm, now: Date): string {
  if (expiresAt === null) return 'Every feature is unlocked';
  // Premium outlasts `expiresAt` in a grace period, and until the next transaction arrives.
  if (new Date(expiresAt) < now) return 'Waiting for the App Store';

  const date = format(expiresAt, 'MMMM d, yyyy');
  if (willRenew === null) return `Paid until ${date}`;
  return willRenew ? `Renews ${date}` : `Ends ${date}`;
}
