import { isReplyWindowOpen } from '@dingdot/contract/replies';
import { useState } from 'react';

import type { CachedEvent } from '../../domain/events';
import { useDeleteEvent } from '../../hooks/useEventMutations';
import { useEvent } from '../../hooks/useEvents';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { getErrorMessage } from '../../services/errorMessage';
import { OfflineBanner } from '../status/OfflineBanner';
import { OfflineTag } from '../status/OfflineTag';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { playHaptic } from '../ui/haptics';
import { IconButton } from '../ui/IconButton';
import { leaveScreen } from '../ui/leaveScreen';
import { Screen } from '../ui/Screen';
import { showToast } from '../ui/toast';
import { EventContent } from './EventContent';
import { MarkReadButton } from './MarkReadButton';
import { MissingEventScreen } from './MissingEventScreen';
import { ReplySection } from './ReplySection';

export function EventDetail({ eventId }: { eventId: string }) {
  const result = useEvent(eventId);
  const now = useNow();
  const isOffline = useIsOffline();
  const deleteEvent = useDeleteEvent();
  // A deleted event leaves the cache at once. This copy fills the screen while it slides out.
  const [eventToDelete, setEventToDelete] = useState<CachedEvent>();

  const event = result.event ?? eventToDelete;
  if (!event) return <MissingEventScreen status={result.status} />;

  function confirmDeletion() {
    deleteEvent.mutate(eventId, {
      onSuccess() {
        leaveScreen();
        showToast('success', 'Ring deleted');
      },
      onError: () => playHaptic('error'),
    });
  }

  function cancelDeletion() {
    deleteEvent.reset();
    setEventToDelete(undefined);
  }

  const canReply = isReplyWindowOpen(new Date(event.createdAt), now);
  return (
    <Screen
      accessory={
        <>
          <OfflineTag />
          <IconButton
            icon="trash-outline"
            label="Delete"
            isDisabled={isOffline}
            onPress={() => setEventToDelete(event)}
          />
        </>
      }
      footer={
        <>
          <OfflineBanner
            title={canReply ? 'Reconnect to reply or delete' : 'Reconnect to delete this ring'}
          />
          <MarkReadButton event={event} />
        </>
      }
    >
      <EventContent event={event} />
      <ReplySection event={event} />
      <ConfirmSheet
        isOpen={eventToDelete !== undefined && !deleteEvent.isSuccess}
        icon="trash-outline"
        title="Delete this ring?"
        message={`${event.hasPhoto ? 'The ring and its photo' : 'It'} will be removed from all your devices. This can't be undone.`}
        confirmLabel="Delete ring"
        isPending={deleteEvent.isPending}
        error={deleteEvent.error ? getErrorMessage(deleteEvent.error) : undefined}
        onConfirm={confirmDeletion}
        onClose={cancelDeletion}
      />
    </Screen>
  );
}
