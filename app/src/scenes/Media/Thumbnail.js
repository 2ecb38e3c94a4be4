import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import Icon from '../../icons/Icon';
import CoverImage from '../../platform/CoverImage';
import { useThumbnail } from '../../queries/mediaAddresses';
import { radii } from '../../utils/theme';
import { lookOf } from './describeMedia';

/** An item's picture, or the icon of its type until there is one. */
export default function Thumbnail({ item, size }) {
  return <ThumbnailFrame uri={useThumbnail(item)} mimeType={item.mimeType} size={size} />;
}

/** While `uri` is undefined the picture may still come, and no icon flashes. `clearBottom` keeps the icon above a label. */
export function ThumbnailFrame({ uri, mimeType, size, clearBottom = 0 }) {
  const { colors } = useTheme();
  const { icon, tone } = lookOf(mimeType);
  // The border outlines a white page.
  const ground = { width: size, height: size, backgroundColor: colors.mutedSoft, borderColor: colors.mutedSoft };
  return (
    <View aria-hidden style={[styles.frame, ground, uri === null && { paddingBottom: clearBottom }]}>
      {!!uri && <CoverImage uri={uri} />}
      {uri === null && <Icon path={icon} tone={tone} size={Math.min(44, Math.max(28, size * 0.32))} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderWidth: 1, borderRadius: radii.input },
});
