import type { ComponentType } from 'react';

import { loadInterFont } from './interFont';

const MAX_PHONE_WIDTH_PX = 500;

/** A phone-sized window runs the app. A wider one embeds such a window beside the control panel. */
export async function loadPreviewRoot(): Promise<ComponentType> {
  await loadInterFont();

  if (window.innerWidth <= MAX_PHONE_WIDTH_PX) {
    return (await import('./phoneRoot')).loadPhoneRoot();
  }
  return (await import('./PreviewPage')).PreviewPage;
}
