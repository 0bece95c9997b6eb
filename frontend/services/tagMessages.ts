import type { TagFailure } from './ports';

// The system's NFC sheet covers the app's sheet during a scan, so both show these texts.

export const TAG_PROMPT = 'Hold phone near the sticker';
export const TAG_WRITTEN_MESSAGE = 'Tag ready';
export const TAG_LOCKED_MESSAGE = 'Sticker locked';

export const TAG_FAILURE_MESSAGES: Record<TagFailure, string> = {
  unsupported: "This device can't write tags — use a QR code",
  notWritable: 'Use a writable NTAG213 or larger sticker',
  connectionLost: 'The sticker moved away too soon',
  urlMismatch: "This sticker doesn't hold this door's link",
  failed: "Couldn't reach the sticker",
};
