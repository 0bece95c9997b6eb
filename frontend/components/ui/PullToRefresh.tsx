import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';

export interface Refresh {
  refresh: () => void;
  isRefreshing: boolean;
}

type Props = Refresh & Omit<RefreshControlProps, 'refreshing' | 'onRefresh'>;

export function PullToRefresh({ refresh, isRefreshing, ...props }: Props) {
  const { colors } = useTheme();

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.textSecondary}
      {...props}
    />
  );
}
