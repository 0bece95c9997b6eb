import { test } from '../e2e/visitor/support/visitorFixtures';
import { LANGUAGES } from '../e2e/visitor/support/visitorPage';
import { VISITOR_STATES } from '../e2e/visitor/support/visitorStates';
import { captureScreen, SMALL_SCREEN } from './support/captureScreen';

const ARTICLES = ['home', 'privacy', 'terms'];
const LONGEST_NAME = 'Woodworking Workshop, Courtyard Entrance';

for (const [name, enterState] of Object.entries(VISITOR_STATES)) {
  test(`visitor ${name}`, async ({ page, backend, visitor, openDot, outage }) => {
    await enterState({ page, backend, visitor, openDot, outage });
    if (ARTICLES.includes(name)) {
      const height = await page.evaluate(() => document.documentElement.scrollHeight);
      await page.setViewportSize({ ...page.viewportSize(), height });
    }
    await captureScreen(page, `visitor-${name}`);
  });
}

test.describe('small screen with the longest name', () => {
  test.use(SMALL_SCREEN);

  for (const language of LANGUAGES) {
    test(`visitor in ${language}`, async ({ page, openDot }) => {
      await openDot({ name: LONGEST_NAME, acceptPhotos: true }, `?lang=${language}`);
      await captureScreen(page, `visitor-small-${language}`);
    });
  }
});
