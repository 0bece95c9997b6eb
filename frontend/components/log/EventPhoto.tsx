import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useIsOffline } from '../../hooks/useIsOffline';
import { PhotoPreview } from './PhotoPreview';
import { PhotoViewer } from './PhotoViewer';

export function EventPhoto({ eventId }: { eventId: string }) {
  const isOffline = useIsOffline();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  // The viewer would otherwise cover the screen that a notification opens.
  useFocusEffect(useCallback(() => () => setIsViewerOpen(false), []));

  return (
    <>
      {/* The key retries a failed photo when the connection returns. */}
      <PhotoPreview
        key={String(isOffline)}
        eventId={eventId}
        onPress={() => setIsViewerOpen(true)}
      />
      <PhotoViewer eventId={eventId} isOpen={isViewerOpen} onClose={() => setIsViewerOpen(false)} />
    </>
  );
}
