import type { ApnsEnvironment } from '@dingdot/contract/push';

export interface Device {
  deviceToken: string;
  ownerId: string;
  environment: ApnsEnvironment;
  registeredAt: Date;
}

export interface DeviceRepository {
  /** Returns the owner's devices, most recently registered first. */
  listByOwner(ownerId: string): Promise<Device[]>;
  /** Inserts the device, or moves an existing `deviceToken` to `device.ownerId`. */
  save(device: Device): Promise<void>;
  delete(ownerId: string, deviceToken: string): Promise<void>;
  /** Deletes the device unless it was registered after `invalidatedAt`. */
  deleteIfStale(deviceToken: string, invalidatedAt: Date): Promise<void>;
}
