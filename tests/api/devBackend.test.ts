import { createControlClient, type ControlClient } from '@dingdot/dev/backend/controlClient';
import { startDevBackend, type DevBackend } from '@dingdot/dev/backend/devBackend';
import { afterEach, beforeEach, expect, test } from 'vitest';

let backend: DevBackend;
let control: ControlClient;

beforeEach(async () => {
  backend = await startDevBackend();
  control = createControlClient(backend.url);
});
afterEach(() => backend.close());

const fetchHealth = (headers = {}) => fetch(`${backend.url}/healthz`, { headers });

test('a loopback origin may read the Retry-After header', async () => {
  const { headers } = await fetchHealth({ origin: 'http://localhost:8081' });

  expect(headers.get('access-control-allow-origin')).toBe('http://localhost:8081');
  expect(headers.get('access-control-expose-headers')).toBe('Retry-After');
});

test('another origin may not read responses', async () => {
  const { headers } = await fetchHealth({ origin: 'https://example.com' });

  expect(headers.get('access-control-allow-origin')).toBeNull();
});

test('a fault with a count affects only that many requests', async () => {
  await control.addFault({ mode: 'failing', count: 1 });

  const statuses = [(await fetchHealth()).status, (await fetchHealth()).status];

  expect(statuses).toEqual([503, 200]);
});

test('a request whose response is lost still takes effect', async () => {
  const { ownerToken, tokens } = await control.seedOwner({ dots: [{ name: 'Front' }] });
  await control.addFault({ mode: 'responseLost', method: 'PATCH' });

  const request = fetch(`${backend.url}/tokens/${tokens[0].token}`, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${ownerToken}`, 'content-type': 'application/json' },
    body: JSON.stringify({ label: 'Back' }),
  });

  await expect(request).rejects.toThrow();
  expect(await control.listTokens(ownerToken)).toMatchObject([{ label: 'Back' }]);
});

test("a seeded event's age counts back from the backend's clock", async () => {
  await control.setTime('2027-01-11T09:41:00Z');

  const owner = await control.seedOwner({ dots: [{ name: 'Front', events: [{ ageMs: 60_000 }] }] });

  expect(owner.events).toMatchObject([{ createdAt: '2027-01-11T09:40:00.000Z' }]);
});
