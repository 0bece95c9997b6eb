import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { sizes } from '../../theme/tokens';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface TextLinkProps {
  label: string;
  onPress: () => void;
  /** 'link' if the press leaves the app. */
  role?: 'button' | 'link';
  style?: StyleProp<ViewStyle>;
}

export function TextLink({ label, onPress, role = 'button', style }: TextLinkProps) {
  return (
    <PressableScale role={role} onPress={() => onPress()} style={[styles.target, style]}>
      <Text variant="secondaryStrong" color="accent">
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
