import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { memo, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { motion } from '../../theme/tokens';
import { SheetPanel, type SheetProps } from './SheetPanel';
import { WindowOverlay } from './WindowOverlay';

/**
 * A bottom sheet controlled by `isOpen`. BottomSheetModal is not used, because it stays mounted
 * if it is dismissed before its first layout, and its overlay would then trap VoiceOver.
 */
export function Sheet({ children, ...props }: SheetProps) {
  // A sheet is drawn above every screen, including one that a notification opens meanwhile.
  const isOpen = useIsFocused() && props.isOpen;
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
  // Keys the panel, because one that is sliding out cannot be opened again.
  const [openCount, setOpenCount] = useState(0);

  if (isOpen && phase !== 'open') {
    setPhase('open');
    setOpenCount(openCount + 1);
  }
  if (!isOpen && phase === 'open') setPhase('closing');

  useEffect(() => {
    // The keyboard has its own window, above the sheet.
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (phase !== 'closing') return;

    const timer = setTimeout(() => setPhase('closed'), motion.sheetMs);
    return () => clearTimeout(timer);
  }, [phase]);

  if (phase === 'closed') return null;
  return (
    <Portal>
      <WindowOverlay isModal={isOpen}>
        <SheetPanel key={openCount} {...props} isOpen={isOpen}>
          <SheetContent isOpen={isOpen}>{children}</SheetContent>
        </SheetPanel>
      </WindowOverlay>
    </Portal>
  );
}

/** Skips updates while the sheet slides out, so that its parent can reset state on close. */
const SheetContent = memo(
  function SheetContent({ children }: Pick<SheetProps, 'isOpen' | 'children'>) {
    return children;
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);
