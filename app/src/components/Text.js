import { Text as NativeText } from 'react-native';
import { useTheme } from 'styled-components/native';
import { typography } from '../utils/theme';

/** `variant` is a key of the type scale and `tone` a colour of the palette. */
export default function Text({ variant = 'body', tone = 'text', bold, center, style, ...props }) {
  const { colors } = useTheme();
  return <NativeText {...props} style={[typography[variant], { color: colors[tone] }, bold && boldStyle, center && centerStyle, style]} />;
}

const boldStyle = { fontWeight: '700' };
const centerStyle = { textAlign: 'center' };
