import Svg, { Path } from 'react-native-svg';

const rigid = { flexShrink: 0 };

/** One path on a grid of 24 by 24. */
export default function Glyph({ path, size, color }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={rigid}>
      <Path d={path} fill={color} />
    </Svg>
  );
}
