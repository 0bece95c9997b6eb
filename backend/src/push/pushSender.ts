export interface PushMessage {
  ownerRef: string;
  title: string;
  body: string;
  /** Null, like `dotId`, for an account notice such as a downgrade. */
  eventId: string | null;
  dotId: string | null;
  badgeCount: number;
  isMuted: boolean;
}

export type PushResult =
  /** Every device accepted the push or is permanently unreachable. */
  | { status: 'completed' }
  /** At least one device needs another attempt, no sooner than `minDelayMs` from now. */
  | { status: 'retry'; minDelayMs: number };

/** An attempt that takes longer than this is presumed lost, and the outbox repeats it. */
export const PUSH_LEASE_MS = 5_000;

export interface PushSender {
  /** Settles within `PUSH_LEASE_MS`. The outbox treats a rejection as a request to retry. */
  send(message: PushMessage): Promise<PushResult>;
}
