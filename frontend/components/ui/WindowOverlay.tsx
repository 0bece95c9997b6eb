import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props extends PropsWithChildren {
  /** Confines VoiceOver to the overlay. */
  isModal: boolean;
}

/** Draws above everything in the window, native modal screens included. */
export function WindowOverlay({ isModal, children }: Props) {
  const { width, height } = useWindowDimensions();

  return (
    <View style={styles.anchor}>
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
        <View style={[styles.content, { width, height }]}>{children}</View>
      </FullWindowOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, left: 0 },
  content: { position: 'absolute', overflow: 'hidden', pointerEvents: 'box-none' },
});
