import { memo } from 'react';
import { View } from 'react-native';
import { mdiCheckBold } from '@mdi/js';
import { useTheme } from 'styled-components/native';
import Badge from '../../components/Badge';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { useThumbnail } from '../../queries/mediaAddresses';
import { useUploadPercent } from '../../queries/uploads';
import { radii } from '../../utils/theme';
import { nameOf, statusOf } from './describeMedia';
import { ThumbnailFrame } from './Thumbnail';

/** An item, or a queued file when it has an `upload`. While items are being chosen, `selected` is true or false. */
function MediaTile({ item, size, selected, disabled, onPress, onLongPress }) {
  const { colors } = useTheme();
  const uri = useThumbnail(item);
  const percent = useUploadPercent(item.upload?.id);
  const status = item.upload && statusOf(item.upload, percent);
  const choosing = selected !== undefined;
  // A photo speaks for itself, and its file name says nothing.
  const showsPhoto = item.kind === 'image' && uri !== null;
  const labelled = Boolean(item.caption) || !showsPhoto;

  return (
    <Touchable
      role={choosing ? 'checkbox' : 'button'}
      aria-checked={selected}
      label={status ? `${nameOf(item)}, ${status.label}` : nameOf(item)}
      disabled={disabled}
      onPress={() => onPress(item)}
      onLongPress={onLongPress && (() => onLongPress(item))}
      style={{ width: size, height: size, borderRadius: radii.input, opacity: disabled ? 0.4 : 1 }}>
      <ThumbnailFrame uri={uri} mimeType={item.mimeType} size={size} clearBottom={labelled && !status ? 26 : 0} />
      {labelled && (
        <View style={[bottom, labelStyle, { backgroundColor: colors.mutedSoft }]}>
          <Text variant="caption" numberOfLines={showsPhoto ? 1 : 2} maxFontSizeMultiplier={1.3} center>
            {nameOf(item)}
          </Text>
        </View>
      )}
      {status && (
        <View style={topLeft}>
          <Badge {...status} label={percent === null || item.upload.failure ? status.label : `${percent}%`} />
        </View>
      )}
      {status && percent !== null && <ProgressBar value={percent / 100} tone="info" style={labelled ? bottom : bar} />}
      {choosing && !disabled && (
        <View style={[ring, selected && { borderColor: colors.primary }]}>
          <View style={[disc, { backgroundColor: colors[selected ? 'primary' : 'surface'], borderColor: colors[selected ? 'surface' : 'outline'] }]}>
            {selected && <Icon path={mdiCheckBold} tone="onPrimary" size={16} />}
          </View>
        </View>
      )}
    </Touchable>
  );
}

export default memo(MediaTile);

const bottom = { position: 'absolute', left: 0, right: 0, bottom: 0 };
const bar = { position: 'absolute', left: 8, right: 8, bottom: 8 };
const labelStyle = { paddingHorizontal: 6, paddingTop: 4, paddingBottom: 6 };
const topLeft = { position: 'absolute', top: 6, left: 6 };
const ring = { ...bottom, top: 0, alignItems: 'flex-end', padding: 3, borderWidth: 3, borderColor: 'transparent', borderRadius: radii.input };
const disc = { width: 26, height: 26, alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: radii.pill };
