import { RING_CATEGORY } from '@dingdot/contract/push';
import { REPLIES, REPLY_TEXTS } from '@dingdot/contract/replies';
import * as Notifications from 'expo-notifications';

import type { NotificationResponse, NotificationService } from '../ports';
import { subscribeToDeviceToken } from './deviceToken';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // A push in quiet hours names no sound, so it stays silent.
  shouldPlaySound: true,
  shouldSetBadge: true,
};

const REPLY_ACTIONS: Notifications.NotificationAction[] = REPLIES.map((reply) => ({
  identifier: reply,
  buttonTitle: REPLY_TEXTS[reply],
  // A terminated app receives an action only if the action opens it.
  options: { opensAppToForeground: true },
}));

/** Returns null for a notification that is not a ring, such as the notice of a downgrade. */
function parseResponse(response: Notifications.NotificationResponse): NotificationResponse | null {
  const { eventId, dotId } = response.notification.request.content.data ?? {};
  if (typeof eventId !== 'string' || typeof dotId !== 'string') return null;
  const reply = REPLIES.find((candidate) => candidate === response.actionIdentifier) ?? null;
  return { eventId, dotId, reply };
}

function getResponseKey({ notification, actionIdentifier }: Notifications.NotificationResponse) {
  return `${notification.request.identifier} ${notification.date} ${actionIdentifier}`;
}

export function createExpoNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });
  void Notifications.setNotificationCategoryAsync(RING_CATEGORY, REPLY_ACTIONS);

  let lastResponseKey: string | null = null;

  return {
    getPermission: async () => (await Notifications.getPermissionsAsync()).status,
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,
    subscribeToDeviceToken,

    subscribeToPushes(listener) {
      const subscription = Notifications.addNotificationReceivedListener(() => listener());
      return () => subscription.remove();
    },

    subscribeToResponses(listener) {
      function handleResponse(response: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        // During a launch, one response can arrive both as the stored response and as an event.
        if (getResponseKey(response) === lastResponseKey) return;
        lastResponseKey = getResponseKey(response);

        const ringResponse = parseResponse(response);
        if (ringResponse) listener(ringResponse);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const storedResponse = Notifications.getLastNotificationResponse();
      if (storedResponse) handleResponse(storedResponse);
      return () => subscription.remove();
    },

    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}
