import { randomUUID } from 'node:crypto';

import type { DeviceRepository } from '@dingdot/backend/owners/deviceRepository';
import type { PushSender } from '@dingdot/backend/push/pushSender';
import type { Clock } from '@dingdot/contract/time';

import { createEmitter } from '../fakes/emitter';
import type { RecordedPush } from '../fakes/fakeNotificationService';

export type FakePushSender = ReturnType<typeof createFakePushSender>;

/** Records each call in `pushes`, with the device tokens that it would reach. */
export function createFakePushSender(devices: DeviceRepository, clock: Clock) {
  const pushes: RecordedPush[] = [];
  const newPushes = createEmitter<RecordedPush>();

  const send: PushSender['send'] = async (message) => {
    const ownerDevices = await devices.listByOwner(message.ownerRef);
    const push = {
      ...message,
      id: randomUUID(),
      sentAt: clock.now().toISOString(),
      deviceTokens: ownerDevices.map(({ deviceToken }) => deviceToken),
    };
    pushes.push(push);
    newPushes.emit(push);
    return { status: 'completed' };
  };

  return { send, pushes, subscribeToPushes: newPushes.subscribe };
}
