import { gunzipSync } from 'node:zlib';

import { ApiError, RateLimitError } from '@dingdot/backend/core/apiError';
import { createHttpServer } from '@dingdot/backend/core/httpServer';
import { createLogger } from '@dingdot/backend/core/logger';
import { compilePageAssets } from '@dingdot/backend/ring-page/compileAssets';
import { ringPageRoutes } from '@dingdot/backend/ring-page/routes';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

const pageAssets = await compilePageAssets();
const DOORBELL = { label: 'Front', notesAllowed: true, photosAllowed: true, state: 'active' };

async function createServer({ requestLimitPerMinute = 100 } = {}) {
  const ringService = {
    getDoorbell: vi.fn().mockResolvedValue(DOORBELL),
    ring: vi.fn().mockResolvedValue({ eventId: 'id', noteAccepted: true, photoAccepted: false }),
  };
  const server = await createHttpServer({ requestLimitPerMinute }, createLogger('silent'));
  await server.register(ringPageRoutes, { ringService, pageAssets });
  onTestFinished(() => server.close());

  function submitForm(note: string, url = '/r/token') {
    return server.inject({
      method: 'POST',
      url,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: new URLSearchParams({ note }).toString(),
    });
  }
  return { server, ringService, submitForm };
}

describe('every page', () => {
  const URLS = ['/r/token', '/r/token?result=sent', '/r/a/b', '/', '/privacy', '/terms'];

  test.each(URLS)('%s has a strict policy and is neither cached nor indexed', async (url) => {
    const { server } = await createServer();

    const { headers } = await server.inject(url);

    expect(headers).toMatchObject({
      'content-security-policy': expect.stringMatching(/^default-src 'none'(?!.*unsafe)/),
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex',
    });
  });

  test.each(URLS)('%s renders no missing template value', async (url) => {
    const { server } = await createServer();

    const { body } = await server.inject(url);

    expect(body.replace(pageAssets.visitorScript, '')).not.toMatch(/undefined|NaN/);
  });
});

describe('GET /r/:token', () => {
  test.each(['GET', 'HEAD'])('does not ring on %s', async (method) => {
    const { server, ringService } = await createServer();

    const response = await server.inject({ method, url: '/r/token?note=Parcel&result=sent' });

    expect(response.statusCode).toBe(200);
    expect(ringService.ring).not.toHaveBeenCalled();
  });

  test('compresses only for a client that accepts gzip', async () => {
    const { server } = await createServer();

    const plain = await server.inject('/r/token');
    const gzipped = await server.inject({
      url: '/r/token',
      headers: { 'accept-encoding': 'gzip' },
    });

    expect(gunzipSync(gzipped.rawPayload).toString()).toBe(plain.body);
  });

  test.each(['/r', '/r/', '/r/token/extra'])('answers %s with an HTML 404', async (url) => {
    const { server, ringService } = await createServer();
    ringService.getDoorbell.mockRejectedValue(new ApiError('not_active'));

    const response = await server.inject(url);

    expect(response.statusCode).toBe(404);
    expect(response.body).toContain('>This doorbell is no longer active</h1>');
  });

  test('asks the visitor to wait over the request limit', async () => {
    const { server } = await createServer({ requestLimitPerMinute: 1 });
    await server.inject('/r/token');

    const response = await server.inject('/r/token');

    expect(response.statusCode).toBe(429);
    expect(response.body).toContain('>Please wait a moment before ringing again<');
  });

  test('reveals nothing about an unexpected error', async () => {
    const { server, ringService } = await createServer();
    ringService.getDoorbell.mockRejectedValue(new Error('secret detail'));

    const response = await server.inject('/r/token');

    expect(response.statusCode).toBe(500);
    expect(response.body).not.toContain('secret detail');
  });
});

describe('POST /r/:token', () => {
  test('redirects to the result in the selected language', async () => {
    const { submitForm } = await createServer();

    const response = await submitForm('Parcel', '/r/token/?lang=de&utm_source=sign');

    expect(response.statusCode).toBe(303);
    expect(response.headers.location).toBe('/r/token?result=sent&lang=de');
  });

  test('redirects a rate-limited ring without a note to the wait result', async () => {
    const { ringService, submitForm } = await createServer();
    ringService.ring.mockRejectedValue(new RateLimitError(5_000));

    const response = await submitForm('');

    expect(response.statusCode).toBe(303);
    expect(response.headers.location).toBe('/r/token?result=wait');
  });

  test('returns the note in the form over the request limit', async () => {
    const { submitForm } = await createServer({ requestLimitPerMinute: 1 });
    await submitForm('First');

    const response = await submitForm('Second');

    expect(response.statusCode).toBe(429);
    expect(response.body).toContain('>Second</textarea>');
  });

  test('escapes a returned note', async () => {
    const { ringService, submitForm } = await createServer();
    ringService.ring.mockRejectedValue(new ApiError('unavailable'));

    const response = await submitForm('</textarea><b>');

    expect(response.body).toContain('>&lt;/textarea&gt;&lt;b&gt;</textarea>');
  });
});
