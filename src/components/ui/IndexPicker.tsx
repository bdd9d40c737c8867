import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, FONT_FAMILIES, RADII, SPACING, useTheme } from '@/theme';

import { Column } from './Flex';
import { Text } from './Text';

interface IndexPickerProps {
  label: string;
  optionLabels: string[];
  selectedIndex: number;
  onChange(index: number): void;
}

/** The platform's own picker: a wheel on iOS, a dialog on Android. */
export function IndexPicker({ label, optionLabels, selectedIndex, onChange }: IndexPickerProps) {
  const { colors } = useTheme();

  return (
    <Column fill gap="xs">
      <Text aria-hidden variant="smallStrong">
        {label}
      </Text>
      <View style={[styles.frame, { borderColor: colors.outline }]}>
        <Picker
          // The native pickers read only `accessibilityLabel`, and the browser's only `aria-label`.
          accessibilityLabel={label}
          aria-label={label}
          prompt={label}
          selectedValue={selectedIndex}
          onValueChange={(_value, index) => onChange(index)}
          dropdownIconColor={colors.textSecondary}
          itemStyle={{ color: colors.text }}
          style={[styles.picker, { color: colors.text, backgroundColor: colors.card }]}
        >
          {optionLabels.map((optionLabel, index) => (
            <Picker.Item key={index} label={optionLabel} value={index} />
          ))}
        </Picker>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADII.sm, overflow: 'hidden', paddingHorizontal: SPACING.sm },
  picker: { minHeight: BUTTON_HEIGHT, borderWidth: 0, fontFamily: FONT_FAMILIES.regular, fontSize: 16 },
});
