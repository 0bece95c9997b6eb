import {
  isReplyWindowOpen,
  REPLIES,
  REPLY_TEXTS,
  REPLY_WINDOW_MS,
  type Reply,
} from '@dingdot/contract/replies';
import { MINUTE_MS } from '@dingdot/contract/time';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { CachedEvent } from '../../domain/events';
import { formatReplyHint } from '../../domain/eventText';
import { useSendReply } from '../../hooks/useEventMutations';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { getFailureKind } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/errorMessage';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ErrorBanner } from '../ui/ErrorBanner';
import { playHaptic } from '../ui/haptics';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

export function ReplySection({ event }: { event: CachedEvent }) {
  const now = useNow();
  const isOffline = useIsOffline();
  const sendReply = useSendReply();
  // The backend's clock decides, so its refusal also closes the window.
  const isRefused = sendReply.isError && getFailureKind(sendReply.error) === 'replyExpired';
  const isOpen = !isRefused && isReplyWindowOpen(new Date(event.createdAt), now);
  const pendingReply = sendReply.isPending ? sendReply.variables.reply : undefined;

  function submitReply(reply: Reply) {
    sendReply.mutate(
      { eventId: event.id, reply },
      {
        onSuccess() {
          playHaptic('success');
          AccessibilityInfo.announceForAccessibility('Reply sent');
        },
        onError: () => playHaptic('error'),
      },
    );
  }

  // After a lost response, a sync can show that the reply did arrive.
  const failureBanner = sendReply.isError && sendReply.variables.reply !== event.reply && (
    <View style={styles.failure}>
      <ErrorBanner title="Reply not sent" message={getErrorMessage(sendReply.error)} />
    </View>
  );

  if (!isOpen) {
    return (
      <Section title="Your reply">
        <ClosedReply reply={event.reply} />
        {failureBanner}
      </Section>
    );
  }
  return (
    <Section title="Reply to your visitor" footnote={formatReplyHint(event, now)}>
      <View style={styles.chips}>
        {REPLIES.map((reply) => (
          <Chip
            key={reply}
            label={REPLY_TEXTS[reply]}
            isSelected={reply === event.reply}
            isLoading={reply === pendingReply}
            isDisabled={isOffline || (sendReply.isPending && reply !== pendingReply)}
            onPress={() => submitReply(reply)}
          />
        ))}
      </View>
      {failureBanner}
    </Section>
  );
}

function ClosedReply({ reply }: { reply: Reply | null }) {
  return (
    <Card>
      {reply ? (
        <Row icon="arrow-undo-outline" title={REPLY_TEXTS[reply]} subtitle="Sent to your visitor" />
      ) : (
        <Row
          icon="time-outline"
          tone="neutral"
          title="No reply sent"
          subtitle={`Replies close ${REPLY_WINDOW_MS / MINUTE_MS} minutes after a ring`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  failure: { marginTop: spacing.xs },
});
