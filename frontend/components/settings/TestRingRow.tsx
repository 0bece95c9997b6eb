import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useDots } from '../../hooks/useDots';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { NoActiveDot } from './NoActiveDot';
import { TestRingPicker } from './TestRingPicker';
import { TestRingResult } from './TestRingResult';
import { useTestRingForm } from './useTestRingForm';

export function TestRingRow() {
  const { status } = useDots();
  const isOffline = useIsOffline();
  const form = useTestRingForm();
  const [isOpen, setIsOpen] = useState(false);
  const { ring, photoPick } = form;

  const closeSheet = useCallback(() => setIsOpen(false), []);

  // Tapping the test's notification leaves Settings, which ends the test.
  useFocusEffect(useCallback(() => closeSheet, [closeSheet]));

  function openSheet() {
    form.resetForm();
    setIsOpen(true);
  }

  function renderStep() {
    if (ring.isSuccess) {
      const isPhotoOmitted = Boolean(ring.variables.photo) && !ring.data.photoAccepted;
      return <TestRingResult isPhotoOmitted={isPhotoOmitted} onDone={closeSheet} />;
    }
    if (!form.selectedDot) return <NoActiveDot onClose={closeSheet} />;
    return <TestRingPicker form={form} onCancel={closeSheet} />;
  }

  return (
    <>
      <Row
        icon="paper-plane-outline"
        title="Send test ring"
        subtitle={status === 'failed' ? "Couldn't load your dots" : undefined}
        isLoading={photoPick.isPending}
        isDisabled={isOffline || status !== 'ready'}
        onPress={openSheet}
      />
      {/* A sheet is drawn above every native screen, so it would cover the photo picker. */}
      {!photoPick.isPending && (
        <Sheet isOpen={isOpen} onClose={closeSheet} isDismissible={!ring.isPending}>
          {renderStep()}
        </Sheet>
      )}
    </>
  );
}
