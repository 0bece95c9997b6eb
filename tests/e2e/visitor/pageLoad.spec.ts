import { expect } from '@playwright/test';

import { test } from './support/visitorFixtures';
import { LANGUAGES, SENT_TEXT } from './support/visitorPage';

const MAX_PAGE_BYTES = 10_000;

/** 40 different emoji sequences of 10 code points each, which compress badly. */
const HEAVIEST_NAME = Array.from({ length: 40 }, (_, index) => {
  const person = index < 20 ? '👩' : '👨';
  const [firstTone, secondTone] = [index % 5, Math.floor(index / 5) % 4].map((offset) =>
    String.fromCodePoint(0x1f3fb + offset),
  );
  return [person + firstTone, '❤️', '💋', `👨${secondTone}`].join('\u200D');
}).join('');

test.use({ viewport: { width: 375, height: 667 } });

for (const language of LANGUAGES) {
  test(`the page in ${language} is one response of at most 10 kB`, async ({ page, openDot }) => {
    const requests = [];
    page.on('request', (request) => requests.push(request));

    await openDot({ name: HEAVIEST_NAME, acceptPhotos: true }, `?lang=${language}`);

    expect(requests).toHaveLength(1);
    expect((await requests[0].sizes()).responseBodySize).toBeLessThanOrEqual(MAX_PAGE_BYTES);
  });

  test(`Ring in ${language} needs no scrolling with the widest name`, async ({ page, openDot }) => {
    await openDot({ name: 'W'.repeat(40), acceptPhotos: true }, `?lang=${language}`);

    await expect(page.locator('#ring')).toBeInViewport({ ratio: 1 });
  });
}

test('Ring needs no scrolling with the widest name and a photo', async ({ visitor, openDot }) => {
  await openDot({ name: 'W'.repeat(40), acceptPhotos: true });

  await visitor.choosePhoto();

  await expect(visitor.photoPreview).toBeVisible();
  await expect(visitor.ringButton).toBeInViewport({ ratio: 1 });
});

test('a full visit violates no content security policy', async ({ page, visitor, openDot }) => {
  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await openDot({ acceptPhotos: true });

  await visitor.choosePhoto();
  await visitor.ringButton.click();
  await visitor.languageMenu.selectOption('de');

  await expect(page.getByText('Der Bewohner wurde benachrichtigt')).toBeVisible();
  expect(errors).toEqual([]);
});

test('a full visit stores nothing in the browser', async ({ page, context, visitor, openDot }) => {
  await openDot({}, '?lang=de');

  await visitor.languageMenu.selectOption('en');
  await visitor.ringButton.click();

  await expect(page.getByText(SENT_TEXT)).toBeVisible();
  expect(await context.storageState({ indexedDB: true })).toEqual({ cookies: [], origins: [] });
});

test('markup in a name stays text', async ({ page, openDot }) => {
  const name = '</title><img src=x>&amp;"<%= 1 %>';

  await openDot({ name });

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
  await expect(page).toHaveTitle(`${name} · Dingdot`);
});

for (const urlSuffix of ['/', '?utm_source=sign&fbclid=1', '/?lang=xx&lang=yy&result=other']) {
  test(`a URL that ends in ${urlSuffix} rings`, async ({ page, visitor, openDot }) => {
    await openDot({}, urlSuffix);

    await visitor.ringButton.click();

    await expect(page.getByText(SENT_TEXT)).toBeVisible();
  });
}

test('a browser without Intl.Segmenter and randomUUID rings', async ({
  page,
  visitor,
  openDot,
}) => {
  await page.addInitScript('delete Intl.Segmenter; delete Crypto.prototype.randomUUID;');
  const dot = await openDot();

  await visitor.noteField.fill('Parcel');
  await expect(page.getByText('6/280')).toBeVisible();
  await visitor.ringButton.click();

  await expect(page.getByText(SENT_TEXT)).toBeVisible();
  expect(await dot.listEvents()).toMatchObject([{ note: 'Parcel' }]);
});
