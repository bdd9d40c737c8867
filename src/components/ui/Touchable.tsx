import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
  type GestureResponderEvent,
} from 'react-native';

import { acceptTap } from './acceptTap';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Counts both taps of a double tap, as a stepper or a pager must. */
  repeatable?: boolean;
}

/** The base of every control: it has a role, shows that it is pressed or disabled, and takes a double tap as one. */
export function Touchable({ role = 'button', style, disabled, repeatable, onPress, ...props }: TouchableProps) {
  function handlePress(event: GestureResponderEvent) {
    if (repeatable || acceptTap(event?.nativeEvent)) onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
