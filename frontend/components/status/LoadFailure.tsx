import { useRefresh } from '../../hooks/useRefresh';
import { EmptyState } from '../ui/EmptyState';

export function LoadFailure({ title }: { title: string }) {
  const { refresh, isRefreshing } = useRefresh();

  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={title}
      message="Check your connection, then try again."
      action={{ label: 'Try again', icon: 'refresh', isLoading: isRefreshing, onPress: refresh }}
    />
  );
}
