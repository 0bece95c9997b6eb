import { QuietHoursEditor } from '../components/settings/QuietHoursEditor';
import { LoadFailure } from '../components/status/LoadFailure';
import { Screen } from '../components/ui/Screen';
import { Skeleton, SkeletonGroup } from '../components/ui/Skeleton';
import { useMuteSchedule } from '../hooks/usePreferences';
import { radii } from '../theme/tokens';

export default function QuietHoursScreen() {
  const { status, muteSchedule } = useMuteSchedule();
  if (status === 'ready') return <QuietHoursEditor savedHours={muteSchedule} />;

  return (
    <Screen title="Quiet hours">
      {status === 'failed' ? (
        <LoadFailure title="Couldn't load quiet hours" />
      ) : (
        <SkeletonGroup label="Loading quiet hours">
          <Skeleton height={64} radius={radii.card} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
