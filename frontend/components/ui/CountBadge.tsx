import { View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';
import { Text } from './Text';

const MAX_COUNT = 99;

interface Props {
  count: number;
  suffix?: string;
  /** 'alert' is the small badge on an icon, whose text does not scale. */
  variant?: 'accent' | 'alert';
}

export function CountBadge({ count, suffix, variant = 'accent' }: Props) {
  const styles = useStyles();
  const countText = count > MAX_COUNT ? `${MAX_COUNT}+` : String(count);

  return (
    <View style={[styles.badge, styles[variant]]}>
      <Text variant="caption" color="onFill" allowFontScaling={variant === 'accent'}>
        {suffix ? `${countText} ${suffix}` : countText}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { alignItems: 'center', borderRadius: radii.pill },
  accent: { paddingHorizontal: 10, paddingVertical: 4, backgroundColor: colors.accentFill },
  alert: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    backgroundColor: colors.alertFill,
  },
}));
