import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import Icon from '../../icons/Icon';
import { useThumbnail } from '../../queries/mediaAddresses';
import { radii } from '../../utils/theme';
import { lookOf } from './describeMedia';

/** An item's picture, or the icon of its type until there is one. `clearBottom` keeps the icon above a label. */
export default function Thumbnail({ item, size, clearBottom = 0, radius = radii.input }) {
  const { colors } = useTheme();
  const uri = useThumbnail(item);
  const { icon, tone } = lookOf(item.mimeType);
  return (
    <View aria-hidden style={[frame, { width: size, height: size, borderRadius: radius, backgroundColor: colors.mutedSoft }]}>
      {uri ? (
        <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
      ) : (
        // A picture that is about to load shows nothing, rather than a flash of its icon.
        uri === null && (
          <View style={{ marginBottom: clearBottom }}>
            <Icon path={icon} tone={tone} size={Math.min(44, size * 0.42)} />
          </View>
        )
      )}
    </View>
  );
}

const frame = { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' };
