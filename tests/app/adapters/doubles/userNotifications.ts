// Follows the Swift modules of expo-notifications, whose JavaScript runs unchanged.
import './application';

import { createNativeError, installNativeModule } from './nativeModule';

// jest-expo presents itself as Expo Go, in which expo-notifications warns that push is unavailable.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

function createState() {
  return {
    permission: 'undetermined',
    promptResult: 'granted',
    /** Registration with APNs fails while this is null. */
    deviceToken: 'a1b2c3d4' as string | null,
    categories: {} as Record<string, unknown>,
    storedResponse: null as object | null,
    presentation: null as object | null,
    badgeCount: 0,
    deliveredCount: 0,
    /** A stored value would make expo-notifications send the device token to Expo. */
    expoRegistration: null as string | null,
  };
}

export const userNotifications = createState();

beforeEach(() => {
  Object.assign(userNotifications, createState());
});

installNativeModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: async () => ({ status: userNotifications.permission }),
  async requestPermissionsAsync() {
    userNotifications.permission = userNotifications.promptResult;
    return { status: userNotifications.permission };
  },
});
installNativeModule('ExpoNotificationCategoriesModule', {
  async setNotificationCategoryAsync(identifier: string, actions: unknown) {
    userNotifications.categories[identifier] = actions;
  },
});
installNativeModule('ExpoBadgeModule', {
  async setBadgeCountAsync(count: number) {
    if (userNotifications.permission !== 'granted') return false;
    userNotifications.badgeCount = count;
    return true;
  },
});
installNativeModule('ExpoNotificationPresenter', {
  async dismissAllNotificationsAsync() {
    userNotifications.deliveredCount = 0;
  },
});
installNativeModule('NotificationsServerRegistrationModule', {
  getRegistrationInfoAsync: async () => userNotifications.expoRegistration,
  async setRegistrationInfoAsync(registration: string | null) {
    userNotifications.expoRegistration = registration;
  },
});

const tokenEmitter = installNativeModule('ExpoPushTokenManager', {
  async getDevicePushTokenAsync() {
    const { deviceToken } = userNotifications;
    if (!deviceToken) throw createNativeError('ERR_UNEXPECTED');
    emitDeviceToken(deviceToken);
    return deviceToken;
  },
});
const handlerEmitter = installNativeModule('ExpoNotificationsHandlerModule', {
  async handleNotificationAsync(_id: string, behavior: object) {
    userNotifications.presentation = behavior;
  },
});
const notificationEmitter = installNativeModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => userNotifications.storedResponse,
  clearLastNotificationResponse() {
    userNotifications.storedResponse = null;
  },
});

/** `data` is the `body` object of the push payload. */
function buildNotification(data?: { eventId: string }) {
  return { date: 1_800_000_000, request: { identifier: data?.eventId, content: { data } } };
}

export function emitDeviceToken(devicePushToken: string) {
  tokenEmitter.emit('onDevicePushToken', { devicePushToken });
}

export function receiveForegroundPush(data: { eventId: string }) {
  const notification = buildNotification(data);
  userNotifications.deliveredCount += 1;
  notificationEmitter.emit('onDidReceiveNotification', notification);
  handlerEmitter.emit('onHandleNotification', { id: data.eventId, notification });
}

/** Stores the response and emits it, which has no effect while JavaScript has no listener. */
export function respondToNotification(
  data?: { eventId: string },
  actionIdentifier = 'expo.modules.notifications.actions.DEFAULT',
) {
  userNotifications.storedResponse = { actionIdentifier, notification: buildNotification(data) };
  notificationEmitter.emit('onDidReceiveNotificationResponse', userNotifications.storedResponse);
}
