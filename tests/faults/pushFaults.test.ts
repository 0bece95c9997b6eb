import { expect, vi } from 'vitest';

import { test } from './support/fixtures';
import { expectAllRingsDelivered, runLoadWithFault } from './support/ringLoad';

test.for([
  ['stalls', 'stall'],
  ['resets streams', 'resetStream'],
  ['resets connections', 'resetConnection'],
  ['sends GOAWAY', 'goaway'],
  ['sends 429', { status: 429, reason: 'TooManyRequests' }],
])('every ring is pushed after a period in which APNs %s', async ([, action], { cluster }) => {
  const load = await runLoadWithFault(cluster, () => cluster.apns.setDefaultAction(action));
  await vi.waitUntil(() => cluster.apns.requests.some(({ isAccepted }) => !isAccepted), {
    timeout: 10_000,
  });

  cluster.apns.setDefaultAction({ status: 200 });

  expect([...load.statuses]).toEqual([201]);
  await expectAllRingsDelivered(cluster, load, 30_000);
});

test('pushes that APNs answers with 500 are sent when their 15 minutes have passed', async ({
  cluster,
}) => {
  const { apns, database } = cluster;
  const load = await runLoadWithFault(cluster, () =>
    apns.setDefaultAction({ status: 500, reason: 'InternalServerError' }),
  );
  const countPushesDueSoon = async () =>
    (
      await database.query(
        `select from pending_pushes where due_at < now() + interval '14 minutes'`,
      )
    ).length;
  await expect.poll(countPushesDueSoon, { timeout: 20_000 }).toBe(0);

  apns.setDefaultAction({ status: 200 });
  await database.query(`update pending_pushes set due_at = due_at - interval '15 minutes'`);

  await expectAllRingsDelivered(cluster, load);
});
