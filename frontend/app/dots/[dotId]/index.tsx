import { router, useLocalSearchParams } from 'expo-router';

import { DotActions } from '../../../components/dots/DotActions';
import { DotPassCard } from '../../../components/dots/DotPassCard';
import { MissingDotScreen } from '../../../components/dots/MissingDotScreen';
import { NewCodeActions } from '../../../components/dots/NewCodeActions';
import { RecentRings } from '../../../components/dots/RecentRings';
import { OfflineBanner } from '../../../components/status/OfflineBanner';
import { OfflineTag } from '../../../components/status/OfflineTag';
import { IconButton } from '../../../components/ui/IconButton';
import { Screen } from '../../../components/ui/Screen';
import { useDot } from '../../../hooks/useDots';

export default function DotDetailScreen() {
  const { dotId } = useLocalSearchParams<{ dotId: string }>();
  const { status, dot } = useDot(dotId);
  if (!dot) return <MissingDotScreen kind="stack" status={status} />;

  return (
    <Screen
      accessory={
        <>
          <OfflineTag />
          <IconButton
            icon="create-outline"
            label="Edit"
            onPress={() => router.navigate(`/dots/${dot.id}/edit`)}
          />
        </>
      }
    >
      <DotPassCard dot={dot} />
      <OfflineBanner title="Reconnect to write a tag or change this dot" />
      {dot.status === 'needsCode' ? <NewCodeActions dot={dot} /> : <DotActions dot={dot} />}
      <RecentRings dot={dot} />
    </Screen>
  );
}
