import { router } from 'expo-router';

import type { Dot } from '../../domain/dots';
import { joinNames } from '../../domain/dotText';
import { Banner } from '../ui/Banner';

export function DowngradeBanner({ dots }: { dots: Dot[] }) {
  const names = dots.filter((dot) => dot.isPausedByDowngrade).map((dot) => dot.name);
  if (names.length === 0) return null;

  return (
    <Banner
      icon="pause-circle-outline"
      title="Premium has ended"
      message={`${joinNames(names)} ${names.length === 1 ? 'is' : 'are'} paused. Free keeps one dot active.`}
      action={{ label: 'Renew Premium', onPress: () => router.navigate('/paywall') }}
    />
  );
}
