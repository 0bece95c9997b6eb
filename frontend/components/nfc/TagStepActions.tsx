import { useIsOffline } from '../../hooks/useIsOffline';
import { OfflineBanner } from '../status/OfflineBanner';
import { Button, type ButtonProps } from '../ui/Button';
import { playHaptic } from '../ui/haptics';
import type { TagStep } from './tagStep';

interface Props {
  step: TagStep;
  onStepChange: (step: TagStep) => void;
  onShowQr: () => void;
  onClose: () => void;
}

export function TagStepActions({ step, onStepChange, onShowQr, onClose }: Props) {
  function confirmLock() {
    playHaptic('warning');
    onStepChange({ name: 'scanning', operation: 'lock' });
  }

  const cancelButton = <Button label="Cancel" variant="secondary" onPress={onClose} />;
  const doneButton = <Button label="Done" onPress={onClose} />;

  switch (step.name) {
    case 'scanning':
      return cancelButton;
    case 'written':
      return (
        <>
          {doneButton}
          <Button
            label="Lock sticker"
            icon="lock-closed-outline"
            variant="secondary"
            onPress={() => onStepChange({ name: 'confirmingLock' })}
          />
        </>
      );
    case 'confirmingLock':
      return (
        <>
          <ScanButton label="Lock permanently" variant="destructive" onPress={confirmLock} />
          <Button
            label="Not now"
            variant="secondary"
            onPress={() => onStepChange({ name: 'written' })}
          />
        </>
      );
    case 'locked':
      return doneButton;
    case 'failed':
      return (
        <>
          {step.failure === 'unsupported' ? (
            <Button label="Show QR code" icon="qr-code-outline" onPress={onShowQr} />
          ) : (
            <ScanButton
              label="Try again"
              onPress={() => onStepChange({ name: 'scanning', operation: step.operation })}
            />
          )}
          {cancelButton}
        </>
      );
  }
}

/** Disabled offline, where the app would miss a rotation made on another device. */
function ScanButton(props: ButtonProps) {
  const isOffline = useIsOffline();

  return (
    <>
      <OfflineBanner title="Reconnect to write or lock a tag" />
      <Button {...props} isDisabled={isOffline} />
    </>
  );
}
