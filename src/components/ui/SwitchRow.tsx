import { Switch } from 'react-native';

import { LIGHT_COLORS, useTheme } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';

// react-native-web takes the color of the thumb in the on state from a prop of its own.
const THUMB_COLORS = { thumbColor: LIGHT_COLORS.card, activeThumbColor: LIGHT_COLORS.card };

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.positive }}
          {...THUMB_COLORS}
          ios_backgroundColor={colors.outline}
        />
      }
    />
  );
}
