import { DOT_LIMITS } from '@dingdot/contract/tiers';

import { getFailureKind, type FailureKind } from './api/apiError';
import { CloudStoreError } from './cloudStoreError';

const FAILURE_MESSAGES: Record<FailureKind, string> = {
  offline: "Couldn't reach Dingdot. Check your connection and try again.",
  unauthorized: 'Dingdot is reconnecting. Try again in a moment.',
  premiumRequired: 'This needs Premium.',
  dotLimitReached: `You can have up to ${DOT_LIMITS.premium} dots.`,
  notActive: 'This doorbell is no longer active',
  notFound: 'This was changed or deleted on another device.',
  replyExpired: "It's too late to reply to this ring.",
  invalidTransaction:
    "Couldn't activate this subscription. It may be in use on too many iCloud accounts.",
  rateLimited: 'Please wait a moment before ringing again',
  failed: 'Something went wrong. Try again.',
};

/** Returns the text that tells the owner why an action failed. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof CloudStoreError) return "Couldn't reach iCloud. Try again.";
  return FAILURE_MESSAGES[getFailureKind(error)];
}
