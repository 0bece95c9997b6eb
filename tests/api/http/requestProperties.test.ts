import { MINUTE_MS } from '@dingdot/contract/time';
import fc from 'fast-check';
import { expect } from 'vitest';

import { test } from '../support/fixtures';

const PARAMETERS = { seed: 20270111, numRuns: 100 };
const DOT_ID = '00000000-0000-4000-8000-000000000000';

const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('\0', '\ud800', '', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', 'UTC'),
);
const value = fc.oneof(text, fc.jsonValue({ maxDepth: 2 }));

/** A valid body with one field replaced passes more validation than arbitrary JSON does. */
function mutateBody(validBody) {
  const oneFieldChanged = fc
    .tuple(fc.constantFrom(...Object.keys(validBody)), value)
    .map(([field, replacement]) => ({ ...validBody, [field]: replacement }));
  return fc.oneof({ weight: 4, arbitrary: oneFieldChanged }, { weight: 1, arbitrary: value });
}

test.for([
  ['POST', '/ring/:token', { note: 'Parcel' }],
  ['POST', '/r/:token', { note: 'Parcel' }],
  ['POST', '/tokens', { dotId: DOT_ID, label: 'Back', notesAllowed: true, photosAllowed: true }],
  ['PATCH', '/tokens/:token', { label: 'Back', active: true }],
  ['POST', '/devices', { deviceToken: 'ab', environment: 'sandbox' }],
  ['POST', '/devices/unregister', { deviceToken: 'ab' }],
  ['PUT', '/preferences', { muteSchedule: null }],
  ['PUT', '/subscription', { signedTransaction: 'a.b.c', signedRenewalInfo: 'a.b.c' }],
  ['POST', '/app-store/notifications', { signedPayload: 'a.b.c' }],
  ['POST', '/events/read', { createdBefore: '2027-01-01T00:00:00Z', dotId: DOT_ID }],
  ['PATCH', '/events/:eventId', { read: true }],
  ['PUT', '/events/:eventId/reply', { reply: 'on_my_way' }],
])(
  'no JSON body gives %s %s a server error',
  async ([method, pattern, validBody], { backend, premiumOwner, photoDot }) => {
    const url = pattern
      .replace(':token', photoDot.token)
      .replace(':eventId', await backend.createEvent(photoDot));
    const headers = {
      authorization: `Bearer ${premiumOwner.ownerToken}`,
      'content-type': 'application/json',
    };

    await fc.assert(
      fc.asyncProperty(mutateBody(validBody), async (body) => {
        backend.clock.advance(3 * MINUTE_MS);
        const { status } = await backend.sendRequest(method, url, JSON.stringify(body), headers);
        expect(status).toBeLessThan(500);
      }),
      PARAMETERS,
    );
  },
);

test.for([
  ['GET', '/r/*'],
  ['GET', '/r/x?lang=*&result=*'],
  ['GET', '/ring/*'],
  ['GET', '/ring/*/events/*/reply'],
  ['POST', '/tokens/*/rotate'],
  ['DELETE', '/dots/*'],
  ['GET', '/events/*/photo'],
  ['GET', '/events?since=*'],
  ['GET', '/events?limit=*'],
])('no URL parameter gives %s %s a server error', async ([method, pattern], { owner }) => {
  await fc.assert(
    fc.asyncProperty(text, async (parameter) => {
      const url = pattern.replaceAll('*', encodeURIComponent(parameter.toWellFormed()));
      expect((await owner.sendRequest(method, url)).status).toBeLessThan(500);
    }),
    PARAMETERS,
  );
});

test('no multipart body gives a server error', async ({ backend, photoDot }) => {
  const fragment = fc.oneof(
    text,
    fc.constantFrom(
      '--b\r\n',
      '\r\n--b\r\n',
      '\r\n--b--\r\n',
      '\r\n',
      'Content-Type: application/json\r\n',
      'Content-Type: text/plain; charset=unknown\r\n',
      '--b\r\nContent-Disposition: form-data; name="note"\r\n',
      '--b\r\nContent-Disposition: form-data; name="__proto__"\r\n\r\n',
      '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n',
    ),
  );
  const headers = { 'content-type': 'multipart/form-data; boundary=b' };

  await fc.assert(
    fc.asyncProperty(
      fc.array(fragment, { minLength: 1 }),
      fc.constantFrom('', '\r\n--b--\r\n'),
      async (fragments, ending) => {
        backend.clock.advance(3 * MINUTE_MS);
        const { status } = await backend.sendRing(photoDot, fragments.join('') + ending, headers);
        expect(status).toBeLessThan(500);
      },
    ),
    { ...PARAMETERS, numRuns: 1_000 },
  );
});
