import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { useEvents } from '../../hooks/useEvents';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radii, sizes, spacing } from '../../theme/tokens';
import { ScrollFade } from '../ui/ScrollFade';
import { useTabBarClearance, useTabBarOffset } from '../ui/useTabBarClearance';
import { TabBarItem } from './TabBarItem';

const TABS = [
  {
    routeName: 'index',
    title: 'Dots',
    icon: 'radio-button-on-outline',
    selectedIcon: 'radio-button-on',
  },
  { routeName: 'log', title: 'Log', icon: 'time-outline', selectedIcon: 'time' },
  { routeName: 'settings', title: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const bottomOffset = useTabBarOffset();
  const clearance = useTabBarClearance();
  const { unreadCount } = useEvents();
  const selectedRoute = state.routes[state.index];

  function selectTab(routeName: string) {
    const route = state.routes.find(({ name }) => name === routeName);
    // useScrollToTop listens for this event on the tab that is already selected.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (route !== selectedRoute) navigation.navigate(routeName);
  }

  // The role "tabbar" makes VoiceOver announce "tab, 1 of 3"; "tablist" has no effect on iOS.
  return (
    <>
      <ScrollFade height={clearance} />
      <View accessibilityRole="tabbar" style={[styles.bar, { bottom: bottomOffset }]}>
        {TABS.map(({ routeName, ...tab }) => (
          <TabBarItem
            key={routeName}
            {...tab}
            unreadCount={routeName === 'log' ? unreadCount : 0}
            isSelected={routeName === selectedRoute?.name}
            onPress={() => selectTab(routeName)}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    height: sizes.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.sheet,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
}));
