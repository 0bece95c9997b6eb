import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: Props) {
  return (
    <Row
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      isAccessoryNarrow
      accessory={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'textTertiary'}
          size={24}
        />
      }
    />
  );
}
