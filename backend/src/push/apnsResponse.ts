import { MINUTE_MS, SECOND_MS } from '@dingdot/contract/time';
import { z } from 'zod';

export interface ApnsResponse {
  status: number;
  reason?: string;
  /** With status 410: when the device token became invalid, in epoch milliseconds. */
  timestamp?: number;
}

type ApnsOutcome =
  | { kind: 'accepted' }
  | { kind: 'unregistered' }
  /** Either the device token or the configured topic or environment is wrong. */
  | { kind: 'badDeviceToken' }
  /** The request has a defect that no retry corrects. */
  | { kind: 'malformed' }
  | { kind: 'misconfigured'; retryDelayMs: number }
  /** With `canResend`, one immediate resend precedes the delayed retry. */
  | { kind: 'transient'; retryDelayMs: number; canResend: boolean };

const THROTTLED_RETRY_DELAY_MS = 5 * SECOND_MS;
const MISCONFIGURED_RETRY_DELAY_MS = MINUTE_MS;
/** Apple's documented delay after a 5xx status. */
const SERVER_ERROR_RETRY_DELAY_MS = 15 * MINUTE_MS;

const RECONNECT_REASONS = new Set(['IdleTimeout', 'UnrelatedKeyIdInToken', 'Shutdown']);

const errorBodySchema = z.object({ reason: z.string(), timestamp: z.number().optional() });

export function parseResponse(status: number, body: string): ApnsResponse {
  if (body === '') return { status };
  try {
    return { status, ...errorBodySchema.parse(JSON.parse(body)) };
  } catch {
    // A proxy's error page has no reason, so the status alone decides.
    return { status };
  }
}

export function requiresNewConnection({ reason }: ApnsResponse): boolean {
  return reason !== undefined && RECONNECT_REASONS.has(reason);
}

/** `response` is null if the request timed out, or its stream or connection was closed. */
export function classifyResponse(response: ApnsResponse | null): ApnsOutcome {
  if (!response) return { kind: 'transient', retryDelayMs: 0, canResend: true };

  const { status, reason } = response;
  if (status === 200) return { kind: 'accepted' };
  if (status === 410) return { kind: 'unregistered' };
  if (status === 429) {
    return { kind: 'transient', retryDelayMs: THROTTLED_RETRY_DELAY_MS, canResend: false };
  }
  // A visitor does not wait for 15 minutes, so an isolated server error gets one resend.
  if (status >= 500) {
    return { kind: 'transient', retryDelayMs: SERVER_ERROR_RETRY_DELAY_MS, canResend: true };
  }

  switch (reason) {
    case 'BadDeviceToken':
    case 'DeviceTokenNotForTopic':
      return { kind: 'badDeviceToken' };
    case 'IdleTimeout':
      return { kind: 'transient', retryDelayMs: 0, canResend: true };
    case 'ExpiredProviderToken':
    case 'UnrelatedKeyIdInToken':
      return { kind: 'transient', retryDelayMs: MISCONFIGURED_RETRY_DELAY_MS, canResend: true };
    case 'BadTopic':
    case 'MissingTopic':
    case 'TopicDisallowed':
    case undefined:
      return { kind: 'misconfigured', retryDelayMs: MISCONFIGURED_RETRY_DELAY_MS };
    default:
      return status === 403
        ? { kind: 'misconfigured', retryDelayMs: MISCONFIGURED_RETRY_DELAY_MS }
        : { kind: 'malformed' };
  }
}
