import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useMuteSchedule } from '../../hooks/usePreferences';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SheetMessage } from '../ui/SheetMessage';

interface Props {
  isPhotoOmitted: boolean;
  onDone: () => void;
}

/** Names the settings that can silence the alert, so that silence does not look like a fault. */
function describeAlert(isPermitted: boolean, hasQuietHours: boolean): string {
  if (!isPermitted) return "It's in your Log. Notifications are off, so it won't alert you.";
  const quietHoursHint = hasQuietHours ? ' During quiet hours it makes no sound.' : '';
  return `It's in your Log, and an alert is on its way.${quietHoursHint}`;
}

export function TestRingResult({ isPhotoOmitted, onDone }: Props) {
  const isPermitted = useNotificationPermission() === 'granted';
  const { muteSchedule } = useMuteSchedule();

  return (
    <>
      <SheetMessage
        icon="checkmark"
        tone="success"
        title="Test ring sent"
        message={describeAlert(isPermitted, muteSchedule !== null)}
      />
      {isPhotoOmitted && <Banner icon="image-outline" title="The photo was left out" />}
      <Button label="Done" onPress={onDone} />
    </>
  );
}
