import type { ComponentProps, ReactNode } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { leaveScreen } from '../ui/leaveScreen';
import { Screen } from '../ui/Screen';
import { useAnnouncement } from '../ui/useAnnouncement';
import { PAYWALL_TITLE } from './OfferLayout';

interface Props extends ComponentProps<typeof EmptyState> {
  /** Replaces the Done button. */
  footer?: ReactNode;
}

/** Replaces the offer when there is nothing to buy. */
export function PaywallMessage({ footer, ...messageProps }: Props) {
  useAnnouncement(messageProps.title);

  return (
    <Screen
      kind="modal"
      title={PAYWALL_TITLE}
      footer={footer ?? <Button label="Done" variant="secondary" onPress={leaveScreen} />}
    >
      <EmptyState {...messageProps} />
    </Screen>
  );
}
