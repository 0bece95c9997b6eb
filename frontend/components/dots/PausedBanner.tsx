import { Banner } from '../ui/Banner';

/** For screens that hand out a paused dot's link. */
export function PausedBanner() {
  return <Banner icon="pause-circle-outline" title="Paused. It won't ring until you resume." />;
}
