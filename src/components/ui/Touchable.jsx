import { Pressable, StyleSheet } from 'react-native';

/** A `Pressable` that dims while pressed and has the button role by default. */
export function Touchable({ style, role = 'button', ...pressableProps }) {
  return <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...pressableProps} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
