import { useTheme } from 'styled-components/native';
import Glyph from '../platform/Glyph';

/** Draws a path from @mdi/js. Icons are decoration: the control around one carries the label. */
export default function Icon({ path, size = 24, tone = 'text', color }) {
  const { colors } = useTheme();
  return <Glyph path={path} size={size} color={color ?? colors[tone]} />;
}
