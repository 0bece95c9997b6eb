import type { DeviceRepository } from '@dingdot/backend/owners/deviceRepository';

import type { MemoryTables } from './memoryTables';

export function createMemoryDeviceRepository({ devices }: MemoryTables): DeviceRepository {
  return {
    listByOwner: async (ownerId) =>
      devices
        .filterRows((device) => device.ownerId === ownerId)
        .sort((left, right) => right.registeredAt.getTime() - left.registeredAt.getTime()),

    async save(device) {
      devices.set(device.deviceToken, device);
    },

    delete: async (ownerId, deviceToken) =>
      devices.deleteRows(
        (device) => device.deviceToken === deviceToken && device.ownerId === ownerId,
      ),

    deleteIfStale: async (deviceToken, invalidatedAt) =>
      devices.deleteRows(
        (device) => device.deviceToken === deviceToken && device.registeredAt <= invalidatedAt,
      ),
  };
}
