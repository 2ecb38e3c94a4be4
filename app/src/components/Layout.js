import { StyleSheet, View } from 'react-native';
import { sizes } from '../utils/theme';

/** Children one under the other. */
export function Stack({ gap = sizes.gap, grow, style, ...props }) {
  return <View {...props} style={[gapOf(gap), grow && styles.grow, style]} />;
}

/** Children side by side, centred on one line. */
export function Inline({ gap = 8, wrap, grow, spread, style, ...props }) {
  return <View {...props} style={[styles.inline, gapOf(gap), wrap && styles.wrap, spread && styles.spread, grow && styles.grow, style]} />;
}

/** Side gutters, and a readable width on wide screens. */
export function Column({ wide, style, ...props }) {
  return <View {...props} style={[styles.column, wide && styles.wide, style]} />;
}

const gaps = {};
const gapOf = (gap) => (gaps[gap] ??= StyleSheet.create({ spaced: { gap } }).spaced);

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  column: { width: '100%', maxWidth: sizes.readable, alignSelf: 'center', paddingHorizontal: sizes.gutter },
  wide: { maxWidth: '100%' },
});
