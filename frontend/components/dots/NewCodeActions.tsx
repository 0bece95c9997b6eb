import { router } from 'expo-router';
import { useState } from 'react';

import type { Dot } from '../../domain/dots';
import { useCreateDotToken } from '../../hooks/useDotMutations';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getFailureKind } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/errorMessage';
import { ButtonPair } from '../ui/ButtonPair';
import { playHaptic } from '../ui/haptics';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toast';
import { DeleteDotSheet } from './DeleteDotSheet';

/** The choices for a dot that has an iCloud record but no token. */
export function NewCodeActions({ dot }: { dot: Dot }) {
  const createToken = useCreateDotToken();
  const isOffline = useIsOffline();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  // Success unmounts this component, and the callbacks of `mutate` would then not run.
  async function createCode() {
    try {
      await createToken.mutateAsync(dot);
      playHaptic('success');
      showToast('success', 'New code created. Replace the sticker and any printed code.');
    } catch (error) {
      if (getFailureKind(error) === 'premiumRequired') router.navigate('/paywall');
      else showToast('error', getErrorMessage(error));
    }
  }

  return (
    <>
      <Text variant="secondary" color="textSecondary">
        Its sticker and printed code no longer ring. Create a new code to use this door again.
      </Text>
      <ButtonPair
        first={{
          label: 'Create',
          icon: 'add',
          isLoading: createToken.isPending,
          isDisabled: isOffline,
          onPress: () => void createCode(),
        }}
        second={{
          label: 'Delete',
          icon: 'trash-outline',
          isDisabled: isOffline || createToken.isPending,
          onPress: () => setIsDeleteOpen(true),
        }}
      />
      <DeleteDotSheet dot={dot} isOpen={isDeleteOpen} onClose={() => setIsDeleteOpen(false)} />
    </>
  );
}
