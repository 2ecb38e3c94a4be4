import { StyleSheet } from 'react-native';
import PressSurface from '../platform/PressSurface';
import { sizes } from '../utils/theme';
import { useHeavyPress } from '../utils/useHeavyPress';

/** The base of every control: a role, a pressed state and room for a gloved thumb. Mark it `heavy` when it changes the whole screen. */
export default function Touchable({ role = 'button', label, heavy, onPress, style, ...props }) {
  const [pressed, press] = useHeavyPress(onPress);
  return (
    <PressSurface
      role={role}
      aria-label={label}
      onPress={heavy ? press : onPress}
      {...props}
      style={[styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' }, pressed: { opacity: 0.6 } });
