import { Pressable, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../constants/layout';

/** A Pressable with a role, the minimum target size and pressed feedback. */
const TouchTarget = ({ role = 'button', style, ...pressableProps }) => (
  <Pressable
    role={role}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
});

export default TouchTarget;
