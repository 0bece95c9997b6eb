import { useState } from 'react';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useEraseAllData } from '../../hooks/useSession';
import { getErrorMessage } from '../../services/errorMessage';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { playHaptic } from '../ui/haptics';
import { Row } from '../ui/Row';
import { showToast } from '../ui/toast';

export function EraseDataRow() {
  const erase = useEraseAllData();
  const isOffline = useIsOffline();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);

  // Success unmounts this component, and the callbacks of `mutate` would then not run.
  async function confirmErasure() {
    try {
      await erase.mutateAsync();
      showToast('success', 'Your data is erased');
    } catch {
      playHaptic('error');
    }
  }

  function closeSheet() {
    setIsConfirmOpen(false);
    erase.reset();
  }

  return (
    <>
      <Row
        icon="trash-outline"
        tone="danger"
        title="Erase all my data"
        subtitle={isOffline ? 'Reconnect to erase your data' : 'From iCloud, server and iPhone'}
        isDisabled={isOffline}
        onPress={() => setIsConfirmOpen(true)}
      />
      <ConfirmSheet
        isOpen={isConfirmOpen}
        icon="trash-outline"
        title="Erase all your data?"
        message={
          "Your dots, rings and photos are deleted everywhere, and your stickers and printed codes stop working. This can't be undone.\n\n" +
          "It doesn't cancel a subscription. To stop paying, use Manage subscription first."
        }
        confirmLabel="Erase everything"
        isPending={erase.isPending}
        error={erase.error ? getErrorMessage(erase.error) : undefined}
        onConfirm={() => void confirmErasure()}
        onClose={closeSheet}
      />
    </>
  );
}
