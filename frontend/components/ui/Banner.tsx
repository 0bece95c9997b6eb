import { StyleSheet, View } from 'react-native';

import { applyOpacity, getToneTextColor, type Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { TextLink, type TextLinkProps } from './TextLink';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';

export interface BannerProps {
  tone?: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: TextLinkProps;
  onDismiss?: () => void;
}

export function Banner({ tone = 'warning', icon, title, message, action, onDismiss }: BannerProps) {
  const { colors } = useTheme();
  const { hue, tint } = colors.tones[tone];
  // A gray tint would look like a secondary button.
  const surfaceStyle =
    tone === 'neutral'
      ? { backgroundColor: colors.card, borderColor: colors.border }
      : { backgroundColor: tint, borderColor: applyOpacity(hue, 0.36) };
  const isStacked = useIsLargeText() || Boolean(message);
  useAnnouncement(tone === 'danger' ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View style={[styles.banner, surfaceStyle]}>
      <Icon name={icon} maxScale={MAX_FONT_SCALE} color={getToneTextColor(tone)} />
      <View style={[styles.body, isStacked ? styles.stackedBody : styles.inlineBody]}>
        <View accessible style={styles.texts}>
          <Text variant="secondaryStrong">{title}</Text>
          {message ? (
            <Text variant="secondary" color="textSecondary">
              {message}
            </Text>
          ) : null}
        </View>
        {action && <TextLink {...action} style={styles.action} />}
      </View>
      {onDismiss && (
        <PressableScale aria-label="Dismiss" onPress={() => onDismiss()} style={styles.dismiss}>
          <Icon name="close" size={18} color="textSecondary" />
        </PressableScale>
      )}
    </View>
  );
}

// Negative margins let the 44 pt touch targets overlap the banner's padding.
const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: 14,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  body: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  inlineBody: { flexDirection: 'row', justifyContent: 'space-between' },
  stackedBody: { flexDirection: 'column' },
  texts: { flexShrink: 1, maxWidth: '100%', gap: 2 },
  action: { marginVertical: -spacing.md },
  dismiss: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
