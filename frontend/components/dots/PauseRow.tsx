import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import type { Dot } from '../../domain/dots';
import { useSetDotActive } from '../../hooks/useDotMutations';
import { useDots } from '../../hooks/useDots';
import { getErrorMessage } from '../../services/errorMessage';
import { playHaptic } from '../ui/haptics';
import { Row } from '../ui/Row';
import { showToast } from '../ui/toast';

const ROW_CONTENT = {
  pause: {
    icon: 'pause-outline',
    title: 'Pause',
    subtitle: "Visitors can't ring until you resume",
  },
  resume: { icon: 'play-outline', title: 'Resume', subtitle: 'Let visitors ring again' },
  resumeOverLimit: {
    icon: 'play-outline',
    title: 'Resume',
    subtitle: 'Pause your active dot, or get Premium',
  },
} as const;

export function PauseRow({ dot, isDisabled }: { dot: Dot; isDisabled: boolean }) {
  const { canResumeDot } = useDots();
  const setDotActive = useSetDotActive();
  const isPaused = dot.status === 'paused';

  function toggleStatus() {
    setDotActive.mutate(
      { dot, isActive: isPaused },
      {
        onSuccess: () => {
          playHaptic('success');
          AccessibilityInfo.announceForAccessibility(isPaused ? 'Dot resumed' : 'Dot paused');
        },
        onError: (error) => showToast('error', getErrorMessage(error)),
      },
    );
  }

  if (isPaused && !canResumeDot) {
    return (
      <Row
        {...ROW_CONTENT.resumeOverLimit}
        isDisabled={isDisabled}
        onPress={() => router.navigate('/paywall')}
      />
    );
  }
  return (
    <Row
      {...(isPaused ? ROW_CONTENT.resume : ROW_CONTENT.pause)}
      isDisabled={isDisabled}
      isLoading={setDotActive.isPending}
      onPress={toggleStatus}
    />
  );
}
