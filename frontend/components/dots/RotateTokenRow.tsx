import { router } from 'expo-router';
import { useState } from 'react';

import type { Dot } from '../../domain/dots';
import { useRotateToken } from '../../hooks/useDotMutations';
import { useSubscription } from '../../hooks/useSubscription';
import { getErrorMessage } from '../../services/errorMessage';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { playHaptic } from '../ui/haptics';
import { Row } from '../ui/Row';

interface Props {
  dot: Dot;
  isDisabled: boolean;
  onRotated: (rotatedDot: Dot) => void;
}

export function RotateTokenRow({ dot, isDisabled, onRotated }: Props) {
  const { isPremium } = useSubscription();
  const rotateToken = useRotateToken();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);

  function requestRotation() {
    rotateToken.reset();
    if (isPremium) setIsConfirmOpen(true);
    else router.navigate('/paywall');
  }

  function confirmRotation() {
    rotateToken.mutate(dot, {
      onSuccess: (rotatedDot) => {
        setIsConfirmOpen(false);
        onRotated(rotatedDot);
      },
      onError: () => playHaptic('error'),
    });
  }

  return (
    <>
      <Row
        icon="sync-outline"
        title="Rotate token"
        subtitle={isPremium ? 'Turn off old stickers and codes' : 'Available with Premium'}
        isDisabled={isDisabled}
        onPress={requestRotation}
      />
      <ConfirmSheet
        isOpen={isConfirmOpen}
        tone="warning"
        icon="sync-outline"
        title="Rotate token?"
        message="Existing stickers and printed codes will stop working"
        confirmLabel="Rotate token"
        isPending={rotateToken.isPending}
        error={rotateToken.error ? getErrorMessage(rotateToken.error) : undefined}
        onConfirm={confirmRotation}
        onClose={() => setIsConfirmOpen(false)}
      />
    </>
  );
}
