import { router } from 'expo-router';

import type { Dot } from '../../domain/dots';
import { PausedBanner } from '../dots/PausedBanner';
import { Sheet } from '../ui/Sheet';
import { TagStepActions } from './TagStepActions';
import { TagStepMessage } from './TagStepMessage';
import { useTagStep } from './useTagStep';

interface Props {
  dot: Dot;
  isOpen: boolean;
  /** Also called when the system's NFC sheet is cancelled or times out. */
  onClose: () => void;
  onWritten: () => void;
}

/** Writes the dot's ring URL to a sticker, starting as soon as the sheet opens. */
export function NfcSheet({ dot, isOpen, onClose, onWritten }: Props) {
  const ringUrl = isOpen ? dot.ringUrl : null;
  const { step, setStep } = useTagStep(ringUrl, { onCancel: onClose, onWritten });

  function showQr() {
    onClose();
    router.navigate(`/dots/${dot.id}/qr`);
  }

  return (
    <Sheet isOpen={ringUrl !== null} onClose={onClose}>
      <TagStepMessage step={step} />
      {step.name === 'written' && dot.status === 'paused' && <PausedBanner />}
      <TagStepActions step={step} onStepChange={setStep} onShowQr={showQr} onClose={onClose} />
    </Sheet>
  );
}
