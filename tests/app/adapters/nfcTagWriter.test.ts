import { coreNfc, invalidateSession, NFC_ERRORS } from './doubles/coreNfc';
import { flushPromises } from './doubles/nativeModule';

import { createNfcTagWriter } from '@dingdot/frontend/services/adapters/nfcTagWriter';

import { CAPABILITY_PAGE, FIRST_DATA_PAGE, Ntag21x, PAGE_SIZE } from '../../support/ntag21x';
import { makeNdefReadOnly, readNdefRecords, readTagUrl } from '../../support/ntagNdef';

const RING_URL = 'https://ring.example.com/r/k3Fq9ZpT2vXw8LmNa1Bc4DeR7yHs0JuQ';
const OTHER_URL = 'https://ring.example.com/r/other';

const tagWriter = createNfcTagWriter();

function presentTag(model = 'NTAG215') {
  coreNfc.tag = new Ntag21x(model);
  return coreNfc.tag;
}

/** Returns a URL whose NDEF message has `size` bytes: 5 of them encode the header and scheme. */
function buildUrlOfMessageSize(size: number) {
  return `https://${'a'.repeat(size - 5)}`;
}

describe('writing', () => {
  test.each(['NTAG213', 'NTAG215', 'NTAG216'])('stores the URL on a blank %s', async (model) => {
    const tag = presentTag(model);

    expect(await tagWriter.writeUrl(RING_URL)).toBe('succeeded');
    expect(readTagUrl(tag)).toBe(RING_URL);
  });

  test('replaces an earlier URL and leaves one record', async () => {
    const tag = presentTag();
    await tagWriter.writeUrl(RING_URL);

    await tagWriter.writeUrl(OTHER_URL);

    expect(readTagUrl(tag)).toBe(OTHER_URL);
    expect(readNdefRecords(tag)).toHaveLength(1);
  });

  test("shows the prompt and then the confirmation in the system's sheet", async () => {
    presentTag();

    await tagWriter.writeUrl(RING_URL);

    expect(coreNfc).toMatchObject({
      sheetTexts: ['Hold phone near the sticker', 'Tag ready'],
      hasSheetShownError: false,
      session: null,
    });
  });

  test("shows a failure as an error in the system's sheet", async () => {
    makeNdefReadOnly(presentTag());

    await tagWriter.writeUrl(RING_URL);

    expect(coreNfc).toMatchObject({
      sheetTexts: ['Hold phone near the sticker', 'Use a writable NTAG213 or larger sticker'],
      hasSheetShownError: true,
      session: null,
    });
  });

  test.each([
    [137, 'succeeded'],
    [138, 'notWritable'],
  ])('a message of %i bytes to an NTAG213 resolves with %s', async (size, expectedResult) => {
    presentTag('NTAG213');

    expect(await tagWriter.writeUrl(buildUrlOfMessageSize(size))).toBe(expectedResult);
  });

  test('to a tag without NDEF formatting resolves with notWritable', async () => {
    presentTag().memory[CAPABILITY_PAGE * PAGE_SIZE] = 0;

    expect(await tagWriter.writeUrl(RING_URL)).toBe('notWritable');
  });

  test('to a tag that acknowledges but stores nothing resolves with urlMismatch', async () => {
    presentTag().writePage = () => {};

    expect(await tagWriter.writeUrl(RING_URL)).toBe('urlMismatch');
  });

  test('to a tag that leaves the field resolves with connectionLost', async () => {
    presentTag().remainingWriteCount = 3;

    expect(await tagWriter.writeUrl(RING_URL)).toBe('connectionLost');
  });

  test('again repairs a partly written tag', async () => {
    const tag = presentTag();
    tag.remainingWriteCount = 3;
    await tagWriter.writeUrl(RING_URL);
    tag.remainingWriteCount = Infinity;

    await tagWriter.writeUrl(RING_URL);

    expect(readTagUrl(tag)).toBe(RING_URL);
  });

  test('without NFC hardware resolves with unsupported', async () => {
    coreNfc.hasHardware = false;

    expect(await tagWriter.writeUrl(RING_URL)).toBe('unsupported');
  });
});

describe('a session', () => {
  test.each([
    ['userCancelled', 'cancelled'],
    ['sessionTimeout', 'cancelled'],
    ['systemBusy', 'failed'],
  ])('that iOS ends with %s resolves with %s', async (errorName, expectedResult) => {
    const result = tagWriter.writeUrl(RING_URL);
    await flushPromises();

    invalidateSession(NFC_ERRORS[errorName]);

    expect(await result).toBe(expectedResult);
  });

  test('that the app cancels resolves with cancelled', async () => {
    const result = tagWriter.writeUrl(RING_URL);
    await flushPromises();

    await tagWriter.cancelSession();

    expect(await result).toBe('cancelled');
  });

  test("that the app cancels at once never shows the system's sheet", async () => {
    const result = tagWriter.writeUrl(RING_URL);

    await tagWriter.cancelSession();

    expect(await result).toBe('cancelled');
    expect(coreNfc.sheetTexts).toEqual([]);
  });

  test('is not affected by an earlier cancellation', async () => {
    await tagWriter.cancelSession();
    presentTag();

    expect(await tagWriter.writeUrl(RING_URL)).toBe('succeeded');
  });

  test('stays open when a second operation is refused', async () => {
    void tagWriter.writeUrl(RING_URL);
    await flushPromises();

    expect(await tagWriter.writeUrl(RING_URL)).toBe('failed');
    expect(coreNfc.session).not.toBeNull();
  });
});

describe('locking', () => {
  test('a tag that holds the expected URL prevents rewriting it', async () => {
    const tag = presentTag();
    await tagWriter.writeUrl(RING_URL);

    await tagWriter.lockTag(RING_URL);

    expect(await tagWriter.writeUrl(OTHER_URL)).toBe('notWritable');
    expect(readTagUrl(tag)).toBe(RING_URL);
  });

  test("shows its confirmation in the system's sheet", async () => {
    presentTag();
    await tagWriter.writeUrl(RING_URL);

    await tagWriter.lockTag(RING_URL);

    expect(coreNfc.sheetTexts.at(-1)).toBe('Sticker locked');
  });

  test('a tag that holds another URL leaves it writable', async () => {
    const tag = presentTag();
    await tagWriter.writeUrl(OTHER_URL);

    expect(await tagWriter.lockTag(RING_URL)).toBe('urlMismatch');
    expect(tag.isPageLocked(FIRST_DATA_PAGE)).toBe(false);
  });

  test('a blank tag resolves with urlMismatch', async () => {
    presentTag();

    expect(await tagWriter.lockTag(RING_URL)).toBe('urlMismatch');
  });

  test('a locked tag that holds the expected URL succeeds', async () => {
    const tag = presentTag();
    await tagWriter.writeUrl(RING_URL);
    makeNdefReadOnly(tag);

    expect(await tagWriter.lockTag(RING_URL)).toBe('succeeded');
  });
});
