import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { brand } from '../../theme/brand';
import { radii } from '../../theme/tokens';
import { CountBadge } from '../ui/CountBadge';
import { Icon, type IconName } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

/** The bar has a fixed height; larger text sizes use the system's large content viewer. */
const MAX_LABEL_SCALE = 1.25;

interface Props {
  title: string;
  icon: IconName;
  selectedIcon: IconName;
  unreadCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ title, icon, selectedIcon, unreadCount, isSelected, onPress }: Props) {
  const color = isSelected ? 'accent' : 'textTertiary';

  return (
    <PressableScale
      role="tab"
      aria-label={unreadCount > 0 ? `${title}, ${unreadCount} unread` : title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.item}
    >
      <Icon name={isSelected ? selectedIcon : icon} size={24} maxScale={1} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {title}
      </Text>
      {isSelected && (
        <LinearGradient
          colors={brand.decorativeGradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.underline}
        />
      )}
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={unreadCount} variant="alert" />
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingBottom: 2 },
  underline: { position: 'absolute', bottom: 7, width: 20, height: 2, borderRadius: radii.pill },
  badge: { position: 'absolute', top: 6, start: '50%', marginStart: 4 },
});
