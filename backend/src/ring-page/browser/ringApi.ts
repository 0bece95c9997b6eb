import { ERROR_STATUSES } from '@dingdot/contract/errors';
import type { ReplyStatus, RingReceipt } from '@dingdot/contract/schemas/rings';

import { sendRequest } from './http';

interface RingContent {
  note: string;
  photo: Blob | null;
}

type RingOutcome =
  | { kind: 'sent'; receipt: RingReceipt }
  | { kind: 'wait'; retryAfterSeconds: number }
  | { kind: 'inactive' }
  | { kind: 'failed' };

const [, , token = ''] = location.pathname.split('/');

/** The last ring that the backend has not confirmed. It may have arrived all the same. */
let unconfirmedRing: (RingContent & { idempotencyKey: string }) | null = null;

function getIdempotencyKey(content: RingContent): string {
  if (unconfirmedRing?.note !== content.note || unconfirmedRing.photo !== content.photo) {
    // crypto.randomUUID is missing on plain-HTTP origins.
    const idempotencyKey = crypto.getRandomValues(new Uint32Array(4)).join('-');
    unconfirmedRing = { ...content, idempotencyKey };
  }
  return unconfirmedRing.idempotencyKey;
}

/** The backend parses JSON much faster than multipart, so only a photo is sent as multipart. */
function createBody({ note, photo }: RingContent): Blob | FormData {
  if (!photo) return new Blob([JSON.stringify({ note })], { type: 'application/json' });

  const form = new FormData();
  form.append('note', note);
  form.append('photo', photo, 'photo.jpg');
  return form;
}

export async function sendRing(content: RingContent): Promise<RingOutcome> {
  const response = await sendRequest(`/ring/${token}`, {
    method: 'POST',
    headers: { 'Idempotency-Key': getIdempotencyKey(content) },
    body: createBody(content),
  });
  switch (response?.status) {
    case 201:
      unconfirmedRing = null;
      return { kind: 'sent', receipt: JSON.parse(response.body) as RingReceipt };
    case ERROR_STATUSES.rate_limited:
      return { kind: 'wait', retryAfterSeconds: Number(response.headers.get('Retry-After')) };
    case ERROR_STATUSES.not_active:
      return { kind: 'inactive' };
    default:
      return { kind: 'failed' };
  }
}

/** Resolves with 'closed' once no reply can arrive, and with null if the request failed. */
export async function fetchReplyStatus(eventId: string): Promise<ReplyStatus | 'closed' | null> {
  const response = await sendRequest(`/ring/${token}/events/${eventId}/reply`);
  if (response?.status === ERROR_STATUSES.not_found) return 'closed';
  return response?.status === 200 ? (JSON.parse(response.body) as ReplyStatus) : null;
}
