import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { motion, radii, spacing } from '../../theme/tokens';

const ANIMATION = { duration: motion.sheetMs, easing: Easing.out(Easing.cubic) };

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  isDismissible?: boolean;
}

/** Slides in when it mounts, and out when `isOpen` becomes false. */
export function SheetPanel({ isOpen, onClose, isDismissible = true, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
  }, [isOpen]);

  return (
    <GestureHandlerRootView
      aria-hidden={!isOpen}
      onAccessibilityEscape={isDismissible ? onClose : undefined}
      style={[styles.root, !isOpen && styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        // The default merges the whole sheet into one VoiceOver element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION}
        topInset={insets.top + spacing.sm}
        enablePanDownToClose={isDismissible}
        onClose={isOpen ? onClose : undefined}
        backdropComponent={isDismissible ? DismissingBackdrop : Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <BottomSheetScrollView alwaysBounceVertical={false}>
          <View
            role="dialog"
            style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

function Backdrop(props: BottomSheetBackdropProps & { pressBehavior?: 'close' }) {
  const styles = useStyles();

  return (
    <BottomSheetBackdrop
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      pressBehavior="none"
      {...props}
      style={[props.style, styles.backdrop]}
    />
  );
}

function DismissingBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop {...props} pressBehavior="close" />;
}

// The library's background and handle are VoiceOver stops that have no action.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1 },
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  content: { gap: 10, paddingTop: spacing.sm, paddingHorizontal: 20 },
}));
