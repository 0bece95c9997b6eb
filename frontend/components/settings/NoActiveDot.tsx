import { router } from 'expo-router';

import { useDots } from '../../hooks/useDots';
import { Button } from '../ui/Button';
import { SheetMessage } from '../ui/SheetMessage';

export function NoActiveDot({ onClose }: { onClose: () => void }) {
  const hasDots = useDots().dots.length > 0;

  function openDots() {
    onClose();
    router.navigate(hasDots ? '/' : '/dots/new');
  }

  return (
    <>
      <SheetMessage
        title="No door to ring"
        message={
          hasDots
            ? 'A test ring needs an active dot, and none of yours is active.'
            : 'Add a door first, then send it a test.'
        }
      />
      <Button label={hasDots ? 'Go to Dots' : 'Add a door'} onPress={openDots} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </>
  );
}
