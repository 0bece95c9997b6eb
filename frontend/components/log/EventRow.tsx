import { REPLY_TEXTS } from '@dingdot/contract/replies';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { CachedEvent } from '../../domain/events';
import { NO_NOTE_TEXT } from '../../domain/eventText';
import { useTimePattern } from '../../hooks/useTimePattern';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { useIsLargeText } from '../ui/useIsLargeText';
import { EventThumbnail } from './EventThumbnail';

interface Props {
  event: CachedEvent;
  /** The dot's name in a list of all dots, or the day in a list of one dot. */
  title: string;
}

export const EventRow = memo(function EventRow({ event, title }: Props) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const time = format(event.createdAt, useTimePattern());
  const message = event.note ?? NO_NOTE_TEXT;
  const replyText = event.reply && REPLY_TEXTS[event.reply];
  const lineCount = isLargeText ? 2 : 1;
  const labelParts = [
    !event.read && 'Unread',
    title,
    time,
    message,
    event.hasPhoto && 'with photo',
    replyText && `you replied: ${replyText}`,
  ];

  function openEvent() {
    router.navigate({ pathname: '/events/[eventId]', params: { eventId: event.id } });
  }

  return (
    <View style={!event.read && styles.unread}>
      <Pressable
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={openEvent}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <IconTile
          icon={event.note === null ? 'notifications-outline' : 'chatbubble-outline'}
          tone={event.read ? 'neutral' : 'accent'}
        />
        <View style={styles.texts}>
          <View style={!isLargeText && styles.titleLine}>
            <Text variant="bodyStrong" numberOfLines={lineCount} style={styles.shrinkable}>
              {title}
            </Text>
            <Text variant="footnote" color="textSecondary" style={styles.time}>
              {time}
            </Text>
          </View>
          <Text
            variant="secondary"
            color={event.read ? 'textSecondary' : 'text'}
            numberOfLines={lineCount}
          >
            {message}
          </Text>
          {replyText && (
            <View style={styles.replyLine}>
              <Icon name="arrow-undo" size={13} color="accent" />
              <Text variant="footnote" color="accent" style={styles.shrinkable}>
                {replyText}
              </Text>
            </View>
          )}
        </View>
        {event.hasPhoto && <EventThumbnail eventId={event.id} />}
        {!event.read && <View style={styles.unreadIndicator} />}
      </Pressable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  unread: { backgroundColor: colors.highlight },
  pressed: { backgroundColor: colors.control },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  replyLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 2 },
  time: { flexShrink: 0 },
  shrinkable: { flexShrink: 1 },
  unreadIndicator: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
