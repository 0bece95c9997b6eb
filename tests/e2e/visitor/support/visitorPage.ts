import type { Page } from '@playwright/test';

import { createJpeg } from '../../../support/images';

export const SENT_TEXT = 'The owner has been notified';
export const WAIT_TEXT = 'Please wait a moment before ringing again';
export const FAILED_TEXT = "Couldn't ring — try again";
export const INACTIVE_TEXT = 'This doorbell is no longer active';

export const LANGUAGES = 'en es fr de pt it pl tr uk ar hi zh ja'.split(' ');

/** The controls of the visitor's page, in English. */
export function createVisitorPage(page: Page) {
  const photoInput = page.getByLabel('Add photo');
  return {
    noteField: page.getByLabel('Leave a note'),
    photoInput,
    photoPreview: page.locator('img[src^="blob:"]'),
    ringButton: page.getByRole('button', { name: /^Ring(ing…| \d+:\d\d)?$/ }),
    ringAgainButton: page.getByRole('button', { name: 'Ring again' }),
    languageMenu: page.getByRole('combobox'),

    async choosePhoto(content?: Buffer, mimeType = 'image/jpeg') {
      const buffer = content ?? (await createJpeg());
      await photoInput.setInputFiles({ name: 'photo', mimeType, buffer });
    },
  };
}
