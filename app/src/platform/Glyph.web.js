const rigid = { flexShrink: 0 };

// react-native-svg prepares touch handling and styles for each element, which a screen of icons feels.
export default function Glyph({ path, size, color }) {
  return (
    <svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={rigid}>
      <path d={path} fill={color} />
    </svg>
  );
}
