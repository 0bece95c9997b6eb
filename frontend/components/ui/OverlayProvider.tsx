import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { motion, spacing } from '../../theme/tokens';
import { ToastCard } from './ToastCard';
import { WindowOverlay } from './WindowOverlay';

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <ToastCard tone="success" message={text1} isVisible={isVisible} />
  ),
  error: ({ text1, isVisible }) => (
    <ToastCard tone="danger" message={text1} isVisible={isVisible} />
  ),
};

/** Hosts sheets and toasts. Their content sees only the contexts above this provider. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : motion.sheetMs;

  return (
    <>
      <PortalProvider>{children}</PortalProvider>
      <WindowOverlay isModal={false}>
        <Toast
          config={TOAST_CONFIG}
          animationConfig={{ type: 'timing', duration }}
          topOffset={insets.top + spacing.sm}
        />
      </WindowOverlay>
    </>
  );
}
