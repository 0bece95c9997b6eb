import { useState } from 'react';

import { useDots } from '../../hooks/useDots';
import { usePickPhoto } from '../../hooks/usePickPhoto';
import { useSendTestRing } from '../../hooks/useTestRing';
import { playHaptic } from '../ui/haptics';

export type TestRingForm = ReturnType<typeof useTestRingForm>;

export function useTestRingForm() {
  const activeDots = useDots().dots.filter(({ status }) => status === 'active');
  const [selectedDotId, setSelectedDotId] = useState<string>();
  const photoPick = usePickPhoto();
  const ring = useSendTestRing();
  const selectedDot = activeDots.find(({ id }) => id === selectedDotId) ?? activeDots.at(0);
  const photo = (selectedDot?.acceptPhotos && photoPick.data) || null;

  function selectDot(dotId: string) {
    // The rate limit applies per dot, so an error of the previous dot no longer applies.
    ring.reset();
    setSelectedDotId(dotId);
  }

  function sendRing() {
    if (!selectedDot) return;
    ring.mutate(
      { dot: selectedDot, photo },
      { onSuccess: () => playHaptic('success'), onError: () => playHaptic('error') },
    );
  }

  function resetForm() {
    ring.reset();
    photoPick.reset();
  }

  return { activeDots, selectedDot, photo, photoPick, ring, selectDot, sendRing, resetForm };
}
