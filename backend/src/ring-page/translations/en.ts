import { REPLY_TEXTS } from '@dingdot/contract/replies';

const messages = {
  labelIntro: "You're at",
  doorbell: 'Doorbell',
  noteLabel: 'Leave a note (optional)',
  notePlaceholder: 'Who is it, or what is it about?',
  noteTooLong: 'Too long: the end will be cut off',
  presetDelivery: 'Delivery',
  presetVisitor: 'Visitor',
  addPhoto: 'Add photo',
  photoAttached: 'Photo attached',
  removePhoto: 'Remove photo',
  photoUnreadable: "Couldn't read that photo. Choose another, or ring without it.",
  ring: 'Ring',
  sending: 'Ringing…',
  ringWithoutPhoto: 'Ring without the photo',
  ringAgain: 'Ring again',
  wait: 'Please wait a moment before ringing again',
  failed: "Couldn't ring — try again",
  retry: 'Try again',
  sent: 'The owner has been notified',
  noteOmitted: 'Your note was left out.',
  photoOmitted: 'Your photo was left out.',
  replyHint: 'Keep this page open to see any reply.',
  replyLabel: 'The owner replied',
  inactive: 'This doorbell is no longer active',
  inactiveHint: 'Try knocking instead.',
  language: 'Language',
  changeLanguage: 'Change language',
  privacy: 'Privacy',
  tagline: 'No camera. No microphone. No tracking.',
  ...REPLY_TEXTS,
};

export type MessageKey = keyof typeof messages;

export interface Translation {
  /** The primary subtag of BCP 47. */
  code: string;
  /** The language's name in that language. */
  name: string;
  direction: 'ltr' | 'rtl';
  messages: Record<MessageKey, string>;
}

export const en: Translation = { code: 'en', name: 'English', direction: 'ltr', messages };
