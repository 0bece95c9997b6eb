import type { openTestBackend } from '@dingdot/dev/backend/host/hostClient';
import { expect, type Page } from '@playwright/test';

import type { VisitorFixtures } from './visitorFixtures';
import { FAILED_TEXT, INACTIVE_TEXT, SENT_TEXT, WAIT_TEXT } from './visitorPage';

type Context = VisitorFixtures & {
  page: Page;
  backend: Awaited<ReturnType<typeof openTestBackend>>;
};

const DOT = { name: 'Front door', acceptPhotos: true };
const NOTE = 'Parcel for flat 2, needs a signature';

async function attachSamplePhoto({ backend, visitor }: Context) {
  await visitor.choosePhoto(Buffer.from(await backend.getPhoto('parcel')));
  await expect(visitor.photoPreview).toBeVisible();
}

async function ringUntilText({ page, visitor }: Context, text: string) {
  await visitor.ringButton.click();
  await expect(page.getByText(text)).toBeVisible();
}

/** Enables JavaScript again after `navigate`, because axe cannot run without it. */
async function loadWithoutJavaScript(page: Page, navigate: () => Promise<unknown>) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setScriptExecutionDisabled', { value: true });
  await navigate();
  await page.waitForLoadState();
  await session.send('Emulation.setScriptExecutionDisabled', { value: false });
  await expect(page.getByRole('button', { name: 'Change language' })).toBeVisible();
}

/** Each function brings the page into its state. Shared by the axe tests and the screenshots. */
export const VISITOR_STATES: Record<string, (context: Context) => Promise<unknown>> = {
  form: ({ openDot }) => openDot(DOT),
  'notes-off': ({ openDot }) => openDot({ name: DOT.name, acceptNotes: false }),
  'right-to-left': ({ openDot }) => openDot({ ...DOT, name: 'الباب الأمامي' }, '?lang=ar'),

  'preset-selected': async ({ page, openDot }) => {
    await openDot({ name: DOT.name });
    await page.getByRole('button', { name: 'Delivery' }).click();
  },
  'note-too-long': async ({ visitor, openDot }) => {
    await openDot(DOT);
    await visitor.noteField.fill(`${NOTE}. `.repeat(8));
  },
  'photo-attached': async (context) => {
    await context.openDot(DOT);
    await context.visitor.noteField.fill(NOTE);
    await attachSamplePhoto(context);
  },
  'photo-unreadable': async ({ page, visitor, openDot }) => {
    await openDot(DOT);
    await visitor.choosePhoto(Buffer.from('not an image'));
    await expect(page.getByText("Couldn't read that photo")).toBeVisible();
  },
  sending: async (context) => {
    await context.openDot(DOT);
    await context.page.route('**/ring/*', () => undefined);
    await context.visitor.noteField.fill(NOTE);
    await ringUntilText(context, 'Ringing…');
  },
  sent: async (context) => {
    await context.openDot(DOT);
    await ringUntilText(context, SENT_TEXT);
  },
  'attachment-left-out': async (context) => {
    const dot = await context.openDot(DOT);
    await attachSamplePhoto(context);
    await dot.updateDot({ photosAllowed: false });
    await ringUntilText(context, 'Your photo was left out');
  },
  replied: async (context) => {
    const dot = await context.openDot(DOT);
    await ringUntilText(context, SENT_TEXT);
    await dot.replyToFirstRing('on_my_way');
    await expect(context.page.getByText('On my way')).toBeVisible();
  },
  wait: async (context) => {
    const dot = await context.openDot(DOT);
    await context.backend.ring(dot.token);
    await ringUntilText(context, WAIT_TEXT);
  },
  'network-failure': async (context) => {
    await context.openDot(DOT);
    await context.visitor.noteField.fill(NOTE);
    await attachSamplePhoto(context);
    await context.backend.addFault({ mode: 'unreachable' });
    await ringUntilText(context, FAILED_TEXT);
  },
  inactive: async ({ page, openDot }) => {
    await openDot({ status: 'paused' });
    await expect(page.getByText(INACTIVE_TEXT)).toBeVisible();
  },
  outage: async ({ openDot, outage }) => {
    await outage.start();
    await openDot();
  },

  'no-javascript': ({ page, openDot }) => loadWithoutJavaScript(page, () => openDot(DOT)),
  'no-javascript-outage': (context) =>
    loadWithoutJavaScript(context.page, async () => {
      await context.openDot(DOT);
      await context.visitor.noteField.fill(NOTE);
      await context.outage.start();
      await ringUntilText(context, FAILED_TEXT);
    }),

  home: ({ page, backend }) => page.goto(backend.url),
  privacy: ({ page, backend }) => page.goto(`${backend.url}/privacy`),
  terms: ({ page, backend }) => page.goto(`${backend.url}/terms`),
};
