import { View } from 'react-native';
import { sizes } from '../utils/theme';

/** Children one under the other. */
export function Stack({ gap = sizes.gap, grow, style, ...props }) {
  return <View {...props} style={[{ gap }, grow && growStyle, style]} />;
}

/** Children side by side, centred on one line. */
export function Inline({ gap = 8, wrap, grow, spread, style, ...props }) {
  return <View {...props} style={[inlineStyle, { gap }, wrap && wrapStyle, spread && spreadStyle, grow && growStyle, style]} />;
}

/** Side gutters, and a readable width on wide screens. */
export function Column({ wide, style, ...props }) {
  return <View {...props} style={[columnStyle, wide && { maxWidth: '100%' }, style]} />;
}

const growStyle = { flex: 1, minWidth: 0 };
const inlineStyle = { flexDirection: 'row', alignItems: 'center' };
const wrapStyle = { flexWrap: 'wrap' };
const spreadStyle = { justifyContent: 'space-between' };
const columnStyle = { width: '100%', maxWidth: sizes.readable, alignSelf: 'center', paddingHorizontal: sizes.gutter };
