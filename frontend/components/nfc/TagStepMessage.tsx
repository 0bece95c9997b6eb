import type { ComponentProps } from 'react';

import type { TagFailure } from '../../services/ports';
import {
  TAG_FAILURE_MESSAGES,
  TAG_LOCKED_MESSAGE,
  TAG_PROMPT,
  TAG_WRITTEN_MESSAGE,
} from '../../services/tagMessages';
import type { IconName } from '../ui/Icon';
import { SheetMessage } from '../ui/SheetMessage';
import type { TagOperation, TagStep } from './tagStep';

const LARGE_RING_SIZE = 180;

const SCAN_HINTS: Record<TagOperation, string> = {
  write: 'Use the top edge of your iPhone. Metal doors need an on-metal sticker.',
  lock: 'To lock it, hold the top edge of your iPhone to the sticker you just wrote.',
};

const FAILURE_HINTS: Record<TagFailure, { icon: IconName; message: string }> = {
  unsupported: {
    icon: 'qr-code-outline',
    message: 'Visitors scan it with their phone, and it rings just the same.',
  },
  notWritable: {
    icon: 'ban-outline',
    message: "This one is locked, too small or of a kind that an iPhone can't write.",
  },
  connectionLost: {
    icon: 'hand-left-outline',
    message: 'Hold your iPhone still against it until you see the check mark.',
  },
  urlMismatch: {
    icon: 'unlink-outline',
    message: 'Keep other stickers and cards away from your iPhone, then try again.',
  },
  failed: {
    icon: 'alert-outline',
    message: 'Metal or a thick phone case can block it. Move it clear of both, then try again.',
  },
};

function getMessageProps(step: TagStep): ComponentProps<typeof SheetMessage> {
  switch (step.name) {
    case 'scanning':
      return {
        title: TAG_PROMPT,
        message: SCAN_HINTS[step.operation],
        icon: 'phone-portrait-outline',
        isPulsing: true,
        ringSize: LARGE_RING_SIZE,
      };
    case 'written':
      return {
        title: TAG_WRITTEN_MESSAGE,
        message: 'Stick it by the door. If strangers can reach it, lock it against rewriting.',
        icon: 'checkmark',
        tone: 'success',
        ringSize: LARGE_RING_SIZE,
      };
    case 'confirmingLock':
      return {
        title: 'Lock this sticker for good?',
        message:
          "Nobody can rewrite it, not even you. If you rotate the token, you'll need a new sticker.",
        icon: 'lock-closed-outline',
        tone: 'warning',
      };
    case 'locked':
      return {
        title: TAG_LOCKED_MESSAGE,
        message: 'Visitors can tap it to ring as before, and nobody can rewrite it.',
        icon: 'lock-closed-outline',
        tone: 'success',
        ringSize: LARGE_RING_SIZE,
      };
    case 'failed':
      return {
        title: TAG_FAILURE_MESSAGES[step.failure],
        tone: step.failure === 'unsupported' ? 'accent' : 'warning',
        ...FAILURE_HINTS[step.failure],
      };
  }
}

export function TagStepMessage({ step }: { step: TagStep }) {
  return <SheetMessage {...getMessageProps(step)} />;
}
