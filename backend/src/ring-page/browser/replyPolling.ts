import type { Reply } from '@dingdot/contract/replies';
import { SECOND_MS } from '@dingdot/contract/time';

import { fetchReplyStatus } from './ringApi';

const POLL_INTERVAL_MS = SECOND_MS;
/** The owner may answer the notification of an earlier ring, so the latest few are all polled. */
const MAX_POLLED_EVENTS = 3;

let polledEventIds: string[] = [];

/** Calls `onReply` with the first reply to `eventId`, and with each change of it. */
export function pollReply(eventId: string, onReply: (reply: Reply) => void): void {
  polledEventIds = [...polledEventIds, eventId].slice(-MAX_POLLED_EVENTS);
  let lastReply: Reply | null = null;

  function scheduleCheck() {
    if (polledEventIds.includes(eventId)) setTimeout(() => void checkReply(), POLL_INTERVAL_MS);
  }

  async function checkReply() {
    const status = document.hidden ? null : await fetchReplyStatus(eventId);
    if (status === 'closed') return;
    if (status?.reply && status.reply !== lastReply) {
      lastReply = status.reply;
      onReply(status.reply);
    }
    scheduleCheck();
  }

  scheduleCheck();
}
