import { StyleSheet, View } from 'react-native';

import type { Dot } from '../../domain/dots';
import { Text } from '../ui/Text';

/** The dot's name above its location. As a screen's heading, the name is larger. */
export function DotTitle({ dot, isHeading }: { dot: Dot; isHeading?: boolean }) {
  return (
    <View style={[styles.title, isHeading && styles.heading]}>
      <Text role={isHeading ? 'heading' : undefined} variant={isHeading ? 'title' : 'subheading'}>
        {dot.name}
      </Text>
      {dot.locationLabel ? (
        <Text variant="secondary" color="textSecondary">
          {dot.locationLabel}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ title: { maxWidth: '100%' }, heading: { gap: 2 } });
