import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import Icon from '../../icons/Icon';
import { useThumbnail } from '../../queries/mediaAddresses';
import { radii } from '../../utils/theme';
import { lookOf } from './describeMedia';

/** An item's picture, or the icon of its type until there is one. */
export default function Thumbnail({ item, size }) {
  return <ThumbnailFrame uri={useThumbnail(item)} mimeType={item.mimeType} size={size} />;
}

/** `clearBottom` keeps the icon above a label. */
export function ThumbnailFrame({ uri, mimeType, size, clearBottom = 0 }) {
  const { colors } = useTheme();
  const { icon, tone } = lookOf(mimeType);
  return (
    <View aria-hidden style={[frame, { width: size, height: size, backgroundColor: colors.mutedSoft }]}>
      {uri ? (
        <Image source={{ uri }} fadeDuration={0} style={[StyleSheet.absoluteFill, edge, { borderColor: colors.line }]} />
      ) : (
        // A picture that is about to load shows nothing, rather than a flash of its icon.
        uri === null && (
          <View style={{ marginBottom: clearBottom }}>
            <Icon path={icon} tone={tone} size={Math.min(44, Math.max(28, size * 0.32))} />
          </View>
        )
      )}
    </View>
  );
}

const frame = { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radii.input };
// A white page would otherwise have no outline.
const edge = { borderWidth: 1, borderRadius: radii.input };
