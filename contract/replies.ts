import { MINUTE_MS } from './time';

export const REPLIES = ['on_my_way', 'one_minute', 'leave_at_door', 'owner_unavailable'] as const;
export type Reply = (typeof REPLIES)[number];

/** The English text of each reply, as the owner sends it and the visitor reads it. */
export const REPLY_TEXTS: Record<Reply, string> = {
  on_my_way: 'On my way',
  one_minute: 'One minute, please',
  leave_at_door: 'Leave it at the door',
  owner_unavailable: "Can't come right now",
};

export const REPLY_WINDOW_MS = 15 * MINUTE_MS;

export function isReplyWindowOpen(eventCreatedAt: Date, now: Date): boolean {
  return now.getTime() - eventCreatedAt.getTime() < REPLY_WINDOW_MS;
}
