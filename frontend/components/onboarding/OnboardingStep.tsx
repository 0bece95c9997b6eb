import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { PulseRings } from '../ui/PulseRings';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

const MAX_RING_SIZE = 240;
const RING_HEIGHT_RATIO = 0.285;

interface Props extends PropsWithChildren {
  rings: Omit<ComponentProps<typeof PulseRings>, 'size'>;
  title: string;
  /** A second line of the title, in the accent color. */
  accentTitle?: string;
  message?: string;
  footer?: ReactNode;
}

/** The layout of every step. The rings keep their position from one step to the next. */
export function OnboardingStep({ rings, title, accentTitle, message, footer, children }: Props) {
  const { height } = useWindowDimensions();
  useAnnouncement(title);

  return (
    <Screen kind="plain" footer={footer}>
      <View style={[styles.content, { paddingTop: height * 0.045 }]}>
        <PulseRings {...rings} size={Math.min(MAX_RING_SIZE, height * RING_HEIGHT_RATIO)} />
        <View style={styles.texts}>
          <Text role="heading" variant="title" isCentered>
            {title}
            {accentTitle && <Text variant="title" color="accent">{`\n${accentTitle}`}</Text>}
          </Text>
          {message && (
            <Text color="textSecondary" isCentered style={styles.message}>
              {message}
            </Text>
          )}
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  texts: { gap: spacing.md },
  message: { paddingHorizontal: spacing.lg },
});
