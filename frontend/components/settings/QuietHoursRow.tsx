import { router } from 'expo-router';

import { formatQuietHours } from '../../domain/quietHours';
import { useMuteSchedule } from '../../hooks/usePreferences';
import { useTimePattern } from '../../hooks/useTimePattern';
import { Row } from '../ui/Row';

const UNKNOWN_TEXTS = { loading: 'Loading…', failed: "Couldn't load" };

export function QuietHoursRow() {
  const { status, muteSchedule } = useMuteSchedule();
  const timePattern = useTimePattern();
  const scheduleText = muteSchedule ? formatQuietHours(muteSchedule, timePattern) : 'Off';

  return (
    <Row
      icon="moon-outline"
      title="Quiet hours"
      subtitle={status === 'ready' ? scheduleText : UNKNOWN_TEXTS[status]}
      onPress={() => router.navigate('/quiet-hours')}
    />
  );
}
