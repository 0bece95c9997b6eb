import { Portal } from '@gorhom/portal';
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
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(false);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    // The keyboard has its own window, above the sheet.
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (isOpen || !isMounted) return;

    const timer = setTimeout(() => setIsMounted(false), motion.sheetMs);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  if (!isMounted) return null;
  return (
    <Portal>
      <WindowOverlay isModal={isOpen}>
        <SheetPanel {...props}>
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
