import { View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  tone: 'success' | 'danger';
  message: string | undefined;
  isVisible: boolean;
}

export function ToastCard({ tone, message, isVisible }: Props) {
  const styles = useStyles();
  if (!message) return null;

  // The library keeps a hidden toast mounted off screen.
  return (
    <View accessible role="alert" aria-hidden={!isVisible} style={styles.card}>
      <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color={tone} />
      <Text variant="secondaryStrong" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    marginHorizontal: spacing.gutter,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.sheet,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { flex: 1 },
}));
