import type { FakeTag } from '@dingdot/dev/fakes/fakeTag';
import type { DotArrangement } from '@dingdot/dev/scenarios/arrangeOwner';
import type { TagResult } from '@dingdot/frontend/services/ports';

import { waitForIdle } from '../support/requestTracker';
import { launchDotDetail } from '../support/testApp';
import { pressButton } from '../support/userActions';

/** Launches a Premium owner's app on Dot detail. */
export async function openDotDetail(dot: DotArrangement = { name: 'Front' }) {
  const app = await launchDotDetail({ tier: 'premium', dots: [dot] });
  const { tagWriter } = app.services;
  const [{ ringUrl }] = app.tokens;

  return {
    ...app,
    tagWriter,
    ringUrl,
    async presentTag(tag?: FakeTag) {
      const presentedTag = tagWriter.presentTag(tag);
      await waitForIdle();
      return presentedTag;
    },
    async endSession(result: TagResult) {
      tagWriter.endSession(result);
      await waitForIdle();
    },
  };
}

export async function openNfcSheet(dot?: DotArrangement) {
  const app = await openDotDetail(dot);
  await pressButton('Write NFC tag');
  return app;
}
