import { StyleSheet, Text as NativeText } from 'react-native';
import { useTheme } from 'styled-components/native';
import { darkTheme, lightTheme, typography } from '../utils/theme';

/** `variant` is a key of the type scale and `tone` a colour of the palette. */
export default function Text({ variant = 'body', tone = 'text', bold, center, style, ...props }) {
  const tones = useTheme().dark ? darkTones : lightTones;
  return <NativeText {...props} style={[variants[variant], tones[tone], bold && styles.bold, center && styles.center, style]} />;
}

// A browser turns a style sheet into classes once, but works a plain style object out again at every render.
const tonesOf = ({ colors }) => StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])));
const lightTones = tonesOf(lightTheme);
const darkTones = tonesOf(darkTheme);
const variants = StyleSheet.create(typography);
const styles = StyleSheet.create({ bold: { fontWeight: '700' }, center: { textAlign: 'center' } });
