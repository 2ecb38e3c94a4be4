import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

/** Draws a path from @mdi/js. Icons are decoration: the control around one carries the label. */
export default function Icon({ path, size = 24, tone = 'text', color }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path d={path} fill={color ?? colors[tone]} />
    </Svg>
  );
}
