import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { playHaptic } from './haptics';
import type { IconName } from './Icon';
import { Sheet } from './Sheet';
import { SheetMessage } from './SheetMessage';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
  title: string;
  message: string;
  icon: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: 'danger' | 'warning';
  /** While true, the sheet cannot be dismissed. */
  isPending?: boolean;
  /** Why the last attempt failed. */
  error?: string;
}

export function ConfirmSheet(props: Props) {
  const { isOpen, onClose, onConfirm, title, message, icon, confirmLabel, error } = props;
  const { cancelLabel = 'Cancel', tone = 'danger', isPending = false } = props;

  function confirmAction() {
    playHaptic('warning');
    onConfirm();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} isDismissible={!isPending}>
      <SheetMessage title={title} message={message} icon={icon} tone={tone} />
      {error ? <ErrorBanner title={error} /> : null}
      <Button
        label={confirmLabel}
        variant={tone === 'danger' ? 'destructive' : 'primary'}
        isLoading={isPending}
        onPress={confirmAction}
      />
      <Button label={cancelLabel} variant="secondary" isDisabled={isPending} onPress={onClose} />
    </Sheet>
  );
}
