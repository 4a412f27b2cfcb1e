import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export type TappableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
};

/** Anything that can be pressed: a button unless given another role, dimmed while the finger is down. */
export function Tappable({ style, role = 'button', onPress, ...rest }: TappableProps): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
