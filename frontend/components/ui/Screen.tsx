import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { ScreenHeader } from './ScreenHeader';

interface Props extends PropsWithChildren {
  /** Selects the header: a Back button, a Close button or no header. */
  kind?: 'stack' | 'modal' | 'plain';
  title?: string;
  accessory?: ReactNode;
  /** Stays visible below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ kind = 'stack', title, accessory, footer, children }: Props) {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  const insets = useSafeAreaInsets();

  // Insets and keyboard frames refer to the window, and a page sheet starts below its top.
  const screenTop = windowHeight - screenHeight;
  const topPadding = Math.max(insets.top - screenTop, 0);
  const bottomPadding = Math.max(insets.bottom, spacing.lg);
  // The keyboard covers the home indicator, so it may also cover the padding that clears it.
  const keyboardOffset = screenTop - bottomPadding + spacing.md;

  return (
    <View
      onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height)}
      style={[styles.screen, { paddingTop: topPadding }]}
    >
      {kind !== 'plain' && (
        <ScreenHeader isModal={kind === 'modal'} title={title} accessory={accessory} />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={styles.body}
      >
        <ScrollView
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.md : bottomPadding },
          ]}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  footer: { gap: 10, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
}));
