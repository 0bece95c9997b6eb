import { router } from 'expo-router';

import type { Dot } from '../../domain/dots';
import { useDeleteDot } from '../../hooks/useDotMutations';
import { getErrorMessage } from '../../services/errorMessage';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { playHaptic } from '../ui/haptics';
import { showToast } from '../ui/toast';

interface Props {
  dot: Dot;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteDotSheet({ dot, isOpen, onClose }: Props) {
  const deleteDot = useDeleteDot();

  // Success unmounts this component, and the callbacks of `mutate` would then not run.
  async function confirmDeletion() {
    try {
      await deleteDot.mutateAsync(dot);
      if (router.canDismiss()) router.dismissTo('/');
      showToast('success', 'Dot deleted');
    } catch {
      playHaptic('error');
    }
  }

  function closeSheet() {
    deleteDot.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      icon="trash-outline"
      title={`Delete “${dot.name}”?`}
      message="Its stickers and printed codes will stop working, and its rings will be deleted. This can't be undone."
      confirmLabel="Delete dot and rings"
      isPending={deleteDot.isPending}
      error={deleteDot.error ? getErrorMessage(deleteDot.error) : undefined}
      onConfirm={() => void confirmDeletion()}
      onClose={closeSheet}
    />
  );
}
