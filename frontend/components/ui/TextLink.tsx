import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, sizes, spacing } from '../../theme/tokens';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface TextLinkProps {
  label: string;
  onPress: () => void;
  /** 'link' if the press leaves the app. */
  role?: 'button' | 'link';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({ label, onPress, role = 'button', isDisabled, style }: TextLinkProps) {
  return (
    <PressableScale
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <Text variant="secondaryStrong" color="accent" style={isDisabled && styles.disabled}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
