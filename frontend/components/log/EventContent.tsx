import { StyleSheet, View } from 'react-native';

import type { CachedEvent } from '../../domain/events';
import { formatTimestamp, NO_NOTE_TEXT, UNKNOWN_DOT_NAME } from '../../domain/eventText';
import { useDotNames } from '../../hooks/useDotNames';
import { useTimePattern } from '../../hooks/useTimePattern';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { PulseRings } from '../ui/PulseRings';
import { Text } from '../ui/Text';
import { EventPhoto } from './EventPhoto';

/** Where and when the visitor rang, and what they left. */
export function EventContent({ event }: { event: CachedEvent }) {
  const dotName = useDotNames().get(event.dotId) ?? UNKNOWN_DOT_NAME;
  const timePattern = useTimePattern();

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {dotName}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {formatTimestamp(event.createdAt, timePattern)}
        </Text>
      </View>
      {event.hasPhoto && <EventPhoto eventId={event.id} />}
      {event.note !== null && (
        <Card style={styles.note}>
          <Text selectable>{event.note}</Text>
        </Card>
      )}
      {event.note === null && !event.hasPhoto && (
        <Card accessible style={styles.plainRing}>
          <PulseRings size={120} icon="notifications-outline" />
          <View>
            <Text variant="subheading" isCentered>
              {NO_NOTE_TEXT}
            </Text>
            <Text variant="secondary" color="textSecondary" isCentered>
              They rang without leaving a note
            </Text>
          </View>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, marginBottom: spacing.xs },
  note: { padding: spacing.lg },
  plainRing: { gap: spacing.lg, padding: spacing.xl },
});
