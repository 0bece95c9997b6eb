import { setTimeout as sleep } from 'node:timers/promises';

import { expect, vi } from 'vitest';

const VISITOR_COUNT = 16;
const MAX_ATTEMPT_COUNT = 200;

export function postRing(backend, door, body: string | FormData = '{"note":"Parcel"}') {
  const contentType = typeof body === 'string' && { 'content-type': 'application/json' };
  return fetch(`${backend.url}/ring/${door.token}`, {
    method: 'POST',
    headers: { 'idempotency-key': door.token, ...contentType },
    body,
    signal: AbortSignal.timeout(10_000),
  });
}

/** Rings each door once. Like the visitor's page, it retries a failure with the same key. */
function startRingLoad({ backends, doors }) {
  const remainingDoors = [...doors];
  const acknowledgedIds: string[] = [];
  const statuses = new Set<number>();

  async function ringUntilAcknowledged(door, firstBackendIndex: number) {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      const backend = backends[(firstBackendIndex + attempt) % backends.length];
      const response = await postRing(backend, door).catch(() => null);
      const body = await response?.json().catch(() => null);
      if (response) statuses.add(response.status);
      if (body?.eventId) return acknowledgedIds.push(body.eventId);
      await sleep(100);
    }
    throw new Error(`A ring failed ${MAX_ATTEMPT_COUNT} times`);
  }

  async function runVisitor(_, visitorIndex: number) {
    while (remainingDoors.length > 0)
      await ringUntilAcknowledged(remainingDoors.pop(), visitorIndex);
  }

  const completion = Promise.all(Array.from({ length: VISITOR_COUNT }, runVisitor));
  return { acknowledgedIds, statuses, completion };
}

/** Calls `injectFault` once a quarter of the rings are acknowledged, and completes the rest. */
export async function runLoadWithFault(cluster, injectFault: () => unknown) {
  const load = startRingLoad(cluster);
  await vi.waitUntil(() => load.acknowledgedIds.length >= cluster.doors.length / 4, {
    interval: 1,
    timeout: 30_000,
  });
  await injectFault();
  await load.completion;
  return load;
}

export function listPushedIds(apns): string[] {
  return [
    ...new Set<string>(apns.getAcceptedRequests().map(({ payload }) => payload.body.eventId)),
  ].sort();
}

/** Expects exactly the acknowledged rings in the log and, within `timeoutMs`, at APNs. */
export async function expectAllRingsDelivered(
  { database, apns },
  { acknowledgedIds },
  timeoutMs = 20_000,
) {
  const expectedIds = [...acknowledgedIds].sort();
  await expect.poll(() => listPushedIds(apns), { timeout: timeoutMs }).toEqual(expectedIds);
  const rows = await database.query('select id from events order by id');
  expect(rows.map(({ id }) => id)).toEqual(expectedIds);
}
