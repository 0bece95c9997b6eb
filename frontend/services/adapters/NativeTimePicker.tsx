import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

import { convertToDate, convertToTimeOfDay } from '../../domain/quietHours';
import type { TimePickerProps } from '../ports';

export function NativeTimePicker(props: TimePickerProps) {
  const { label, value, scheme, isDisabled, onValueChange } = props;
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="spinner"
      themeVariant={scheme}
      disabled={isDisabled}
      value={convertToDate(value)}
      onValueChange={(_event, date) => onValueChange(convertToTimeOfDay(date))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
