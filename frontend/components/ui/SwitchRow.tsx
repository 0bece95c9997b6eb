import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the control, so VoiceOver reads the title and the state as one element. */
export function SwitchRow({ value, onValueChange, ...rowProps }: Props) {
  const { colors } = useTheme();

  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      accessory={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ true: colors.accentFill, false: colors.switchTrack }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
