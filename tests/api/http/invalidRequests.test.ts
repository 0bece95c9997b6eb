import { expect } from 'vitest';

import { createRingForm } from '../../support/ringForm';
import { test } from '../support/fixtures';

const JSON_TYPE = { 'content-type': 'application/json' };
const MULTIPART_TYPE = { 'content-type': 'multipart/form-data; boundary=b' };
const LARGE_NOTE = 'x'.repeat(64 * 1024 + 1);

test.for([
  ['malformed JSON', 400, 'invalid_request', '{"note":', JSON_TYPE],
  ['a note that is not text', 400, 'invalid_request', { note: 5 }, {}],
  [
    'an overlong idempotency key',
    400,
    'invalid_request',
    {},
    { 'idempotency-key': 'k'.repeat(129) },
  ],
  [
    'a truncated multipart body',
    400,
    'invalid_request',
    '--b\r\nContent-Disposition: form-data; name="note"\r\n\r\nHi',
    MULTIPART_TYPE,
  ],
  [
    'a truncated photo part',
    400,
    'invalid_request',
    '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc',
    MULTIPART_TYPE,
  ],
  [
    'multipart without a boundary',
    400,
    'invalid_request',
    'x',
    { 'content-type': 'multipart/form-data' },
  ],
  ['a plain text body', 415, 'unsupported_media_type', 'Parcel', { 'content-type': 'text/plain' }],
  ['a JSON note over 64 KB', 413, 'payload_too_large', { note: LARGE_NOTE }, {}],
  [
    'a multipart note over 64 KB',
    413,
    'payload_too_large',
    createRingForm({ note: LARGE_NOTE.repeat(2) }),
    {},
  ],
  [
    'an upload over 4 MB',
    413,
    'payload_too_large',
    createRingForm({ photo: Buffer.alloc(4 * 1024 * 1024 + 1) }),
    {},
  ],
])(
  'a ring with %s gets %i and is not logged',
  async ([, status, error, payload, headers], { backend, owner, dot }) => {
    const response = await backend.sendRing(dot, payload, headers);

    expect(response).toMatchObject({ status, body: { error } });
    expect(await owner.listEvents()).toEqual([]);
  },
);

test.for([
  ['GET', '/events?since=yesterday', undefined, 'since'],
  ['GET', '/events?limit=501', undefined, 'limit'],
  ['PATCH', '/events/1', { read: true }, 'eventId'],
  ['DELETE', '/dots/1', undefined, 'dotId'],
  ['POST', '/events/read', {}, 'createdBefore'],
  ['POST', '/devices', { deviceToken: '../x', environment: 'sandbox' }, 'deviceToken'],
  ['POST', '/devices', { deviceToken: 'ab', environment: 'staging' }, 'environment'],
  ['PUT', '/subscription', {}, 'signedTransaction'],
])('%s %s with invalid input names the field', async ([method, url, payload, field], { owner }) => {
  const response = await owner.sendRequest(method, url, payload);

  expect(response).toMatchObject({
    status: 400,
    body: { error: 'invalid_request', message: expect.stringContaining(field) },
  });
});

test('an unknown route gets not_found', async ({ backend }) => {
  expect(await backend.sendRequest('GET', '/unknown')).toMatchObject({
    status: 404,
    body: { error: 'not_found' },
  });
});
