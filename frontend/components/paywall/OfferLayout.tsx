import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Mark } from '../ui/Mark';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Benefits } from './Benefits';

export const PAYWALL_TITLE = 'Dingdot Premium';
/** In a shorter window, the title moves to the header so that both plans fit without scrolling. */
const MIN_HEIGHT_FOR_MARK = 800;

export function OfferLayout({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const hasMark = useWindowDimensions().height >= MIN_HEIGHT_FOR_MARK;

  return (
    <Screen kind="modal" title={hasMark ? undefined : PAYWALL_TITLE} footer={footer} isFooterTall>
      {hasMark && (
        <View style={styles.heading}>
          <Mark size={64} />
          <Text role="heading" variant="title" isCentered>
            {PAYWALL_TITLE}
          </Text>
        </View>
      )}
      <Benefits />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
});
