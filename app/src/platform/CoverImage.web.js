const fill = { width: '100%', height: '100%', objectFit: 'cover', pointerEvents: 'none' };

// react-native-web's Image loads each picture twice and renders three times, which shows in a fast scroll.
// The key keeps a reused row from showing its last picture while the new one loads.
export default function CoverImage({ uri }) {
  return <img key={uri} src={uri} alt="" decoding="async" style={fill} />;
}
