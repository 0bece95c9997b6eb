import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

/** While `hasChanges` is true, asks before the screen closes, by a button or by a swipe. */
export function DiscardChangesSheet({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    if (blockedAction) navigation.dispatch(blockedAction);
    setBlockedAction(null);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      icon="create-outline"
      title="Discard changes?"
      message="They haven't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
