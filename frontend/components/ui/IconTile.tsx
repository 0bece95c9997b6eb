import { StyleSheet, View } from 'react-native';

import { getToneTextColor, type Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, sizes } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.tile, { backgroundColor: colors.tones[tone].tint }]}>
      <Icon name={icon} maxScale={1.25} color={getToneTextColor(tone)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
