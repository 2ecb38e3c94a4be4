import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

export default function Logo({ size = 64 }) {
  const { band, onBand } = useTheme().colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 36 36" aria-hidden>
      <Rect width={36} height={36} rx={9} fill={band} />
      <G transform="translate(6 5.75)">
        <Path d="M8.4 7V5.1a1.6 1.6 0 0 1 1.6-1.6h4a1.6 1.6 0 0 1 1.6 1.6V7" fill="none" stroke={onBand} strokeWidth={1.8} />
        <Rect x={1.5} y={6.5} width={21} height={14.5} rx={3} fill={onBand} />
        <Path d="M7.6 13.6l3 3 5.8-6" fill="none" stroke={band} strokeWidth={2.2} strokeLinecap="round" strokeLinejoin="round" />
      </G>
    </Svg>
  );
}
