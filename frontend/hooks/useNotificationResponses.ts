import { REPLY_TEXTS } from '@dingdot/contract/replies';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { showToast } from '../components/ui/toast';
import { getErrorMessage } from '../services/errorMessage';
import { useSendReply } from './useEventMutations';
import { useServices } from './useServices';

/** Opens the ring of a tapped notification, and sends the reply of an action button. */
export function useNotificationResponses(): void {
  const { notificationService } = useServices();
  // An action resumes the app, whose first request can precede the network's return.
  const { mutateAsync: sendReply } = useSendReply({ retryCount: 2 });

  useEffect(
    () =>
      notificationService.subscribeToResponses(({ eventId, reply }) => {
        router.navigate({ pathname: '/events/[eventId]', params: { eventId } });
        if (reply === null) return;
        sendReply({ eventId, reply }).then(
          () => showToast('success', `Replied “${REPLY_TEXTS[reply]}”`),
          (error: unknown) => showToast('error', `Reply not sent. ${getErrorMessage(error)}`),
        );
      }),
    [notificationService, sendReply],
  );
}
