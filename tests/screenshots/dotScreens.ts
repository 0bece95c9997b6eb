import type { ControlClient } from '@dingdot/dev/backend/controlClient';
import type { SeededOwner } from '@dingdot/dev/backend/controlSchemas';
import type { Page } from '@playwright/test';

import type { OwnerApp } from '../e2e/support/ownerApp';

export const LONGEST_DOT = {
  name: 'Wholesale warehouse, main delivery doors',
  locationLabel: 'Behind the bakery, through the archway and up the blue steps',
  events: [{ note: 'Two pallets for you, the driver is waiting at the loading bay', read: true }],
};

export function getDetailPath({ tokens }: SeededOwner) {
  return `/dots/${tokens[0].dotId}`;
}

/** Opens Dots with one dot that has its iCloud record, but whose token has been revoked. */
export async function openDotWithoutToken(app: OwnerApp, page: Page, backend: ControlClient) {
  const { ownerToken, tokens } = await app.open({
    dots: [{ name: 'Front door', locationLabel: 'Street entrance' }],
  });
  await page.getByText('Street entrance').waitFor();
  await page.request.post(`${backend.url}/tokens/${tokens[0].token}/revoke`, {
    headers: { Authorization: `Bearer ${ownerToken}` },
  });
  await app.reactivate();
  await page.getByText('Needs a new code').waitFor();
}
