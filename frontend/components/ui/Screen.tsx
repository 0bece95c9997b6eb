import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { leaveScreen } from './leaveScreen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollFade } from './ScrollFade';
import { useIsLargeText } from './useIsLargeText';

interface Props extends PropsWithChildren {
  /** Selects the header: a Back button, a Close button or no header. */
  kind?: 'stack' | 'modal' | 'plain';
  title?: string;
  accessory?: ReactNode;
  /** Stays visible below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** With large text, a tall footer would fill the screen, so it scrolls with the content. */
  isFooterTall?: boolean;
}

export function Screen(props: Props) {
  const { kind = 'stack', title, accessory, footer, isFooterTall = false, children } = props;
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  const insets = useSafeAreaInsets();
  const isFooterInline = useIsLargeText() && isFooterTall;
  const isFooterPinned = Boolean(footer) && !isFooterInline;

  // Insets and keyboard frames refer to the window, and a page sheet starts below its top.
  const screenTop = windowHeight - screenHeight;
  const topPadding = Math.max(insets.top - screenTop, 0);
  const bottomPadding = Math.max(insets.bottom, spacing.lg);
  // The keyboard covers the home indicator, so it may also cover the padding that clears it.
  const keyboardOffset = screenTop - bottomPadding + spacing.md;
  const contentBottomPadding = isFooterPinned ? spacing.md : bottomPadding;

  return (
    <View
      onAccessibilityEscape={kind === 'plain' ? undefined : leaveScreen}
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
        <View style={styles.body}>
          <ScrollView
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: contentBottomPadding }]}
          >
            {children}
            {isFooterInline && <View style={styles.footer}>{footer}</View>}
          </ScrollView>
          <ScrollFade height={contentBottomPadding} />
        </View>
        {isFooterPinned && (
          <View style={[styles.footer, styles.pinnedFooter, { paddingBottom: bottomPadding }]}>
            {footer}
          </View>
        )}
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
  footer: { gap: 10, marginTop: 'auto', paddingTop: spacing.sm },
  pinnedFooter: { paddingHorizontal: spacing.gutter },
}));
