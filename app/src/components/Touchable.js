import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { sizes } from '../utils/theme';

/** The base of every control: a role, a pressed state and room for a gloved thumb. */
export default function Touchable({ role = 'button', label, style, children, ...props }) {
  return (
    <TouchableRipple borderless role={role} aria-label={label} {...props} style={[styles.target, style]}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' } });
