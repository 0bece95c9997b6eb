import type { DeviceRegistration } from '@dingdot/contract/schemas/owners';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAppContainer } from './useAppContainer';
import { useOwnerToken } from './useSession';

/** Registers the device on every launch, and again when its token or the owner changes. */
export function useDeviceRegistration(): void {
  const { services, deviceRecords, ownerApi } = useAppContainer();
  const ownerToken = useOwnerToken();
  const [device, setDevice] = useState<DeviceRegistration | null>(null);

  useEffect(() => services.notificationService.subscribeToDeviceToken(setDevice), [services]);

  async function registerDevice(registration: DeviceRegistration) {
    await deviceRecords.device.write({ deviceToken: registration.deviceToken });
    await ownerApi.pushRegistry.register(registration);
    return registration;
  }

  // As a query, the registration is retried until it succeeds.
  useQuery({
    queryKey: ['deviceRegistration', ownerToken, device],
    queryFn: device ? () => registerDevice(device) : skipToken,
    gcTime: 0,
  });
}
