import { View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { DISABLED_OPACITY, radii, sizes } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface Props {
  icon: IconName;
  /** Read by VoiceOver. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled }: Props) {
  const styles = useStyles();

  return (
    <PressableScale
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <View style={[styles.circle, isDisabled && styles.disabled]}>
        <Icon name={icon} size={22} maxScale={1.25} />
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  disabled: { opacity: DISABLED_OPACITY },
}));
