import { describe, expect } from 'vitest';

import { createJpeg } from '../../support/images';
import { createRingForm } from '../../support/ringForm';
import { test } from '../support/fixtures';

const DEVICE = { deviceToken: 'ab12', environment: 'production' };

describe('authentication', () => {
  test('a request without a bearer token gets 401', async ({ backend }) => {
    const response = await backend.sendRequest('GET', '/tokens');

    expect(response).toMatchObject({ status: 401, body: { error: 'unauthorized' } });
  });

  test('an unknown bearer token gets 401', async ({ backend }) => {
    const response = await backend.sendRequest('GET', '/tokens', undefined, {
      authorization: 'Bearer unknown',
    });

    expect(response.status).toBe(401);
  });

  test('the database does not hold the owner token', async ({ owner, database }) => {
    const rows = await database.query('select * from owners');

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(owner.ownerToken);
  });
});

describe('devices', () => {
  test('a device token belongs to the last owner that registered it', async ({
    backend,
    owner,
    dot,
    store,
  }) => {
    await owner.sendRequest('POST', '/devices', DEVICE);

    await (await backend.createOwner()).sendRequest('POST', '/devices', DEVICE);

    expect(await store.devices.listByOwner(dot.ownerRef)).toEqual([]);
  });

  test('unregistering removes the device', async ({ owner, dot, store }) => {
    await owner.sendRequest('POST', '/devices', DEVICE);

    await owner.sendRequest('POST', '/devices/unregister', { deviceToken: 'AB12' });

    expect(await store.devices.listByOwner(dot.ownerRef)).toEqual([]);
  });

  test('the 21st device replaces the least recently registered', async ({
    backend,
    owner,
    dot,
    store,
  }) => {
    const deviceTokens = Array.from({ length: 21 }, (_, index) => String(10 + index));

    for (const deviceToken of deviceTokens) {
      backend.clock.advance(1);
      await owner.sendRequest('POST', '/devices', { ...DEVICE, deviceToken });
    }

    const devices = await store.devices.listByOwner(dot.ownerRef);
    expect(devices.map(({ deviceToken }) => deviceToken)).toEqual(deviceTokens.slice(1).reverse());
  });
});

describe('preferences', () => {
  const muteSchedule = { start: '22:00', end: '07:00', timeZone: 'Europe/Berlin' };

  test('quiet hours are off by default', async ({ owner }) => {
    expect((await owner.sendRequest('GET', '/preferences')).body).toEqual({ muteSchedule: null });
  });

  test('saved quiet hours are returned', async ({ owner }) => {
    await owner.sendRequest('PUT', '/preferences', { muteSchedule });

    expect((await owner.sendRequest('GET', '/preferences')).body).toEqual({ muteSchedule });
  });

  test.for([
    ['end', '22:00'],
    ['start', '24:00'],
    ['timeZone', 'Mars/Olympus'],
  ])('%s = %s gets 400 with the name of the field', async ([field, value], { owner }) => {
    const response = await owner.sendRequest('PUT', '/preferences', {
      muteSchedule: { ...muteSchedule, [field]: value },
    });

    expect(response.status).toBe(400);
    expect(response.body.message).toContain(`muteSchedule.${field}`);
  });
});

describe('erasing', () => {
  async function listFilledTables(database) {
    const tables = await database.query(
      `select tablename from pg_tables where schemaname = 'public'`,
    );
    const names = [];
    for (const { tablename } of tables) {
      if ((await database.pool.query(`select from ${tablename}`)).rowCount) names.push(tablename);
    }
    return { names, tableCount: tables.length };
  }

  test('no table holds a row of an erased owner', async ({
    backend,
    premiumOwner,
    photoDot,
    database,
  }) => {
    backend.pushSender.send = async () => ({ status: 'retry', minDelayMs: 0 });
    await premiumOwner.sendRequest('POST', '/devices', DEVICE);
    await premiumOwner.sendRequest('DELETE', `/events/${await backend.createEvent(photoDot)}`);
    await backend.createEvent(photoDot, createRingForm({ photo: await createJpeg() }));
    const { names, tableCount } = await listFilledTables(database);
    expect(names).toHaveLength(tableCount);

    await premiumOwner.sendRequest('DELETE', '/owners/me');

    expect((await listFilledTables(database)).names).toEqual([]);
  });

  test("an erased owner's ring URL is inactive", async ({ backend, owner, dot }) => {
    await owner.sendRequest('DELETE', '/owners/me');

    expect(await backend.sendRing(dot)).toMatchObject({
      status: 404,
      body: { error: 'not_active' },
    });
  });

  test('owners who erase at once leave no shared subscription', async ({ backend, database }) => {
    const owners = await Promise.all(Array.from({ length: 5 }, () => backend.createOwner()));
    for (const owner of owners) await owner.submitTransaction(backend.appStore.signTransaction());

    await Promise.all(owners.map((owner) => owner.sendRequest('DELETE', '/owners/me')));

    expect(await database.query('select id from subscriptions')).toEqual([]);
  });

  test('another owner of the same subscription stays Premium', async ({ premiumOwner, owner }) => {
    await owner.submitTransaction(premiumOwner.signTransaction());

    await premiumOwner.sendRequest('DELETE', '/owners/me');

    expect((await owner.sendRequest('GET', '/subscription')).body).toMatchObject({
      tier: 'premium',
      productId: 'app.dingdot.premium.monthly',
    });
  });
});
