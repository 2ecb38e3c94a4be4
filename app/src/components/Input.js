import { TextInput } from 'react-native';
import { useTheme } from 'styled-components/native';
import { sizes, typography } from '../utils/theme';

/** A bare text input in the theme's type and colours. */
export default function Input({ label, style, ...props }) {
  const { colors, dark } = useTheme();
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.muted}
      {...props}
      style={[{ minHeight: sizes.touch, minWidth: 0, fontSize: typography.large.fontSize, color: colors.text }, style]}
    />
  );
}
