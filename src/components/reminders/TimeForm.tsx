import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, FONT_FAMILIES, RADII, SPACING, useTheme } from '@/theme';
import { listHourLabels, parseClockTime, toClockTime } from '@/utils/clockTime';
import { formatNumber } from '@/utils/format';

import { Button, Column, Row, Text } from '../ui';

const MINUTES_PER_HOUR = 60;

interface TimeFormProps {
  /** As `HH:mm`. */
  initialTime: string;
  onSave(time: string): void;
}

export function TimeForm({ initialTime, onSave }: TimeFormProps) {
  const [hour, setHour] = useState(parseClockTime(initialTime).hour);
  const [minute, setMinute] = useState(parseClockTime(initialTime).minute);
  const [hourLabels] = useState(listHourLabels);
  const [minuteLabels] = useState(listMinuteLabels);

  return (
    <>
      <Row align="flex-start">
        <IndexPicker label="Hour" optionLabels={hourLabels} selectedIndex={hour} onChange={setHour} />
        <IndexPicker label="Minute" optionLabels={minuteLabels} selectedIndex={minute} onChange={setMinute} />
      </Row>
      <Button label="Save" onPress={() => onSave(toClockTime(hour, minute))} />
    </>
  );
}

function listMinuteLabels(): string[] {
  return Array.from({ length: MINUTES_PER_HOUR }, (_, minute) => formatNumber(minute).padStart(2, formatNumber(0)));
}

interface IndexPickerProps {
  label: string;
  optionLabels: string[];
  selectedIndex: number;
  onChange(index: number): void;
}

function IndexPicker({ label, optionLabels, selectedIndex, onChange }: IndexPickerProps) {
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
