import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Text } from './Text';

export interface HeadlineProps {
  title: string;
  message?: string;
}

/** A centered title with an optional explanation below it. */
export function Headline({ title, message }: HeadlineProps) {
  return (
    <View style={styles.headline}>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ headline: { alignSelf: 'stretch', gap: spacing.sm } });
