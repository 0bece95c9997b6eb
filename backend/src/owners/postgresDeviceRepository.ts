import { and, eq, lte } from 'drizzle-orm';

import { batchCalls } from '../core/batching';
import { runStatement, type Database } from '../core/database';
import { devices } from '../core/schema';
import type { Device, DeviceRepository } from './deviceRepository';

const LIST_BY_OWNERS = {
  name: 'list_devices_by_owners',
  text: `
    select device_token as "deviceToken", owner_id as "ownerId", environment,
      registered_at as "registeredAt"
    from devices
    where owner_id = any($1::uuid[])
    order by registered_at desc`,
};

export function createPostgresDeviceRepository(database: Database): DeviceRepository {
  return {
    listByOwner: batchCalls(async (ownerIds: readonly string[]) => {
      const rows = await runStatement<Device>(database, LIST_BY_OWNERS, [ownerIds]);
      return ownerIds.map((ownerId) => rows.filter((device) => device.ownerId === ownerId));
    }),

    async save(device) {
      await database
        .insert(devices)
        .values(device)
        .onConflictDoUpdate({ target: devices.deviceToken, set: device });
    },

    async delete(ownerId, deviceToken) {
      await database
        .delete(devices)
        .where(and(eq(devices.deviceToken, deviceToken), eq(devices.ownerId, ownerId)));
    },

    async deleteIfStale(deviceToken, invalidatedAt) {
      await database
        .delete(devices)
        .where(and(eq(devices.deviceToken, deviceToken), lte(devices.registeredAt, invalidatedAt)));
    },
  };
}
