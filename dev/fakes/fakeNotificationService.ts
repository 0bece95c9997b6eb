import type { PushMessage } from '@dingdot/backend/push/pushSender';
import type { RingPushData } from '@dingdot/contract/push';
import type { Reply } from '@dingdot/contract/replies';
import type {
  NotificationPermission,
  NotificationResponse,
  NotificationService,
} from '@dingdot/frontend/services/ports';
import { createStore } from 'zustand/vanilla';

import { createEmitter } from './emitter';
import { createFaultInjector } from './faultInjector';
import { createRandomHex } from './randomHex';

/** One call of the fake `PushSender`. */
export interface RecordedPush extends PushMessage {
  /** Unique per call. */
  id: string;
  sentAt: string;
  /** The owner's devices at the time of the call. */
  deviceTokens: string[];
}

interface NotificationState {
  permission: NotificationPermission;
  /** What the user chooses in the permission prompt. */
  promptResult: 'granted' | 'denied';
  deviceToken: string;
  badgeCount: number;
  receivedPushIds: string[];
  /** The content of Notification Center, oldest first. */
  notifications: RecordedPush[];
}

export function createFakeNotificationService() {
  const state = createStore<NotificationState>(() => ({
    permission: 'undetermined',
    promptResult: 'granted',
    deviceToken: createRandomHex(64),
    badgeCount: 0,
    receivedPushIds: [],
    notifications: [],
  }));
  const faults = createFaultInjector<keyof NotificationService>();
  const deviceTokenChanges = createEmitter();
  const foregroundPushes = createEmitter<RecordedPush>();
  const responses = createEmitter<NotificationResponse>();
  const queuedResponses: NotificationResponse[] = [];

  const isPermitted = () => state.getState().permission === 'granted';

  const port: NotificationService = {
    async getPermission() {
      await faults.intercept('getPermission');
      return state.getState().permission;
    },
    async requestPermission() {
      await faults.intercept('requestPermission');
      const { permission, promptResult } = state.getState();
      // iOS shows the prompt only once.
      if (permission === 'undetermined') state.setState({ permission: promptResult });
      return state.getState().permission;
    },
    subscribeToDeviceToken(listener) {
      const sendDeviceToken = () =>
        listener({ deviceToken: state.getState().deviceToken, environment: 'sandbox' });
      sendDeviceToken();
      return deviceTokenChanges.subscribe(sendDeviceToken);
    },
    subscribeToPushes: (listener) => foregroundPushes.subscribe(() => listener()),
    subscribeToResponses(listener) {
      queuedResponses.splice(0).forEach((response) => listener(response));
      return responses.subscribe(listener);
    },
    async setBadgeCount(badgeCount) {
      await faults.intercept('setBadgeCount');
      if (isPermitted()) state.setState({ badgeCount });
    },
    async dismissAll() {
      await faults.intercept('dismissAll');
      state.setState({ notifications: [] });
    },
  };

  /** Shows `push` if it is new, is addressed to this device and notifications are permitted. */
  function deliverPush(push: RecordedPush) {
    const { deviceToken, receivedPushIds, notifications } = state.getState();
    if (!push.deviceTokens.includes(deviceToken) || receivedPushIds.includes(push.id)) return;

    state.setState({ receivedPushIds: [...receivedPushIds, push.id] });
    if (!isPermitted()) return;

    state.setState({ notifications: [...notifications, push], badgeCount: push.badgeCount });
    foregroundPushes.emit(push);
  }

  /** Taps a ring's notification or a reply action. With no subscriber, this is a cold start. */
  function respondToNotification({ eventId, dotId }: RingPushData, reply: Reply | null = null) {
    state.setState(({ notifications }) => ({
      notifications: notifications.filter((push) => push.eventId !== eventId),
    }));
    if (responses.hasListeners()) responses.emit({ eventId, dotId, reply });
    else queuedResponses.push({ eventId, dotId, reply });
  }

  return {
    ...port,
    state,
    faults,
    deliverPush,
    respondToNotification,
    subscribeToBanners: foregroundPushes.subscribe,
    getBadgeCount: () => state.getState().badgeCount,
    getDeviceToken: () => state.getState().deviceToken,
    getNotifications: () => state.getState().notifications,
    setPermission: (permission: NotificationPermission) => state.setState({ permission }),
    setPromptResult: (promptResult: 'granted' | 'denied') => state.setState({ promptResult }),
    rotateDeviceToken: () => {
      state.setState({ deviceToken: createRandomHex(64) });
      deviceTokenChanges.emit();
    },
  };
}
