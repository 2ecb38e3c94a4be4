import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import DrawingLayer from '../../components/DrawingLayer';
import Icon from '../../icons/Icon';
import CoverImage from '../../platform/CoverImage';
import { useThumbnail } from '../../queries/mediaAddresses';
import { radii } from '../../utils/theme';
import { lookOf } from './describeMedia';

/** An item's picture, or the icon of its type until there is one. */
export default function Thumbnail({ item, size }) {
  return <ThumbnailFrame uri={useThumbnail(item)} mimeType={item.mimeType} markup={item.markup} size={size} />;
}

/** While `uri` is undefined the picture may still come, and no icon flashes. `clearBottom` keeps the icon above a label. */
export const ThumbnailFrame = memo(function ThumbnailFrame({ uri, mimeType, markup, size, clearBottom = 0 }) {
  const { colors } = useTheme();
  const { icon, tone } = lookOf(mimeType);
  // The border outlines a white page.
  const ground = { width: size, height: size, backgroundColor: colors.mutedSoft, borderColor: colors.mutedSoft };
  return (
    <View aria-hidden style={[styles.frame, ground, uri === null && { paddingBottom: clearBottom }]}>
      {!!uri && <CoverImage uri={uri} />}
      {!!uri && markup && <DrawingLayer cover drawing={markup} />}
      {uri === null && <Icon path={icon} tone={tone} size={Math.min(44, Math.max(28, size * 0.32))} />}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderWidth: 1, borderRadius: radii.input },
});
