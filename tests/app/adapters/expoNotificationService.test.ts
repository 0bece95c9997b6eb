import { flushPromises } from './doubles/nativeModule';
import {
  receiveForegroundPush,
  respondToNotification,
  userNotifications,
} from './doubles/userNotifications';

import { createExpoNotificationService } from '@dingdot/frontend/services/adapters/expoNotificationService';

const RING = { eventId: 'event-1', dotId: 'dot-1' };

let service: ReturnType<typeof createExpoNotificationService>;

beforeEach(() => {
  service = createExpoNotificationService();
});

test('the permission is undetermined before the prompt', async () => {
  expect(await service.getPermission()).toBe('undetermined');
});

test.each(['granted', 'denied'])('a prompt resolves with the answer %s', async (promptResult) => {
  userNotifications.promptResult = promptResult;

  expect(await service.requestPermission()).toBe(promptResult);
});

test('the ring category has the four replies as actions that open the app', () => {
  const options = { opensAppToForeground: true };

  expect(userNotifications.categories.ring).toEqual([
    { identifier: 'on_my_way', buttonTitle: 'On my way', options },
    { identifier: 'one_minute', buttonTitle: 'One minute, please', options },
    { identifier: 'leave_at_door', buttonTitle: 'Leave it at the door', options },
    { identifier: 'owner_unavailable', buttonTitle: "Can't come right now", options },
  ]);
});

test('a push in the foreground shows a banner with sound', async () => {
  receiveForegroundPush(RING);
  await flushPromises();

  expect(userNotifications.presentation).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('a listener receives foreground pushes until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = service.subscribeToPushes(listener);

  receiveForegroundPush(RING);
  unsubscribe();
  receiveForegroundPush(RING);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('the badge count is set on the icon', async () => {
  userNotifications.permission = 'granted';

  await service.setBadgeCount(3);

  expect(userNotifications.badgeCount).toBe(3);
});

test('setting the badge count without permission resolves', async () => {
  userNotifications.permission = 'denied';

  await expect(service.setBadgeCount(3)).resolves.toBeUndefined();
});

test('dismissAll empties Notification Center', async () => {
  receiveForegroundPush(RING);

  await service.dismissAll();

  expect(userNotifications.deliveredCount).toBe(0);
});

describe('responses', () => {
  let unsubscribe: () => void;

  function collectResponses() {
    const responses = [];
    unsubscribe = service.subscribeToResponses((response) => responses.push(response));
    return responses;
  }

  afterEach(() => unsubscribe());

  test('a tap is delivered without a reply', () => {
    const responses = collectResponses();

    respondToNotification(RING);

    expect(responses).toEqual([{ ...RING, reply: null }]);
  });

  test('the reply action that launched the app is delivered on subscription', () => {
    respondToNotification(RING, 'leave_at_door');

    expect(collectResponses()).toEqual([{ ...RING, reply: 'leave_at_door' }]);
  });

  test('a launch response whose event also arrives is delivered once', () => {
    respondToNotification(RING);
    const responses = collectResponses();

    respondToNotification(RING);

    expect(responses).toHaveLength(1);
  });

  test('a delivered response is not repeated after the JavaScript restarts', () => {
    collectResponses();
    respondToNotification(RING, 'on_my_way');
    unsubscribe();

    service = createExpoNotificationService();

    expect(collectResponses()).toEqual([]);
  });

  test('responses to two rings are both delivered', () => {
    const responses = collectResponses();

    respondToNotification(RING);
    respondToNotification({ ...RING, eventId: 'event-2' });

    expect(responses).toMatchObject([{ eventId: 'event-1' }, { eventId: 'event-2' }]);
  });

  test('a tap on a notification that is not a ring is not delivered', () => {
    const responses = collectResponses();

    respondToNotification();

    expect(responses).toEqual([]);
  });
});
