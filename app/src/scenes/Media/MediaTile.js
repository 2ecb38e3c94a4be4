import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { mdiCheckBold, mdiLock } from '@mdi/js';
import { useTheme } from 'styled-components/native';
import Badge from '../../components/Badge';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import { useThumbnail } from '../../queries/mediaAddresses';
import { useUploadPercent } from '../../queries/uploads';
import { radii } from '../../utils/theme';
import { useHeavyPress } from '../../utils/useHeavyPress';
import { nameOf, statusOf } from './describeMedia';
import { ThumbnailFrame } from './Thumbnail';
import VideoMark from './VideoMark';

/** An item, or a queued file when it has an `upload`. While items are being chosen, `selected` is true or false. */
function MediaTile({ item, size, internal, selected, disabled, onPress, onLongPress }) {
  const { colors } = useTheme();
  const uri = useThumbnail(item);
  const percent = useUploadPercent(item.upload?.id);
  const status = item.upload && statusOf(item.upload, percent);
  const moving = Number.isInteger(percent) && !item.upload.failure;
  const choosing = selected !== undefined;
  const [opening, open] = useHeavyPress(() => onPress(item));
  // A photo speaks for itself, and its file name says nothing.
  const showsPhoto = item.kind === 'image' && uri !== null;
  const labelled = Boolean(item.caption) || !showsPhoto;

  return (
    // Not a Touchable: its ripple doubles the cost of a tile, and a grid has dozens.
    <Pressable
      role={choosing ? 'checkbox' : 'button'}
      aria-checked={selected}
      aria-label={[nameOf(item), status?.label, internal && 'internal'].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={choosing ? () => onPress(item) : open}
      onLongPress={onLongPress && (() => onLongPress(item))}
      style={({ pressed }) => [styles.tile, focusRingOutside, (pressed || opening) && styles.pressed, disabled && styles.disabled]}>
      <ThumbnailFrame uri={uri} mimeType={item.mimeType} markup={item.markup} size={size} clearBottom={labelled && !status ? 26 : 0} />
      {item.kind === 'video' && <VideoMark item={item} hasPicture={!!uri} />}
      {internal && !choosing && (
        <View style={[styles.lock, { backgroundColor: colors.surface }]}>
          <Icon path={mdiLock} tone="warning" size={16} />
        </View>
      )}
      {labelled && (
        <View style={[styles.label, { backgroundColor: colors.mutedSoft }]}>
          <Text variant="caption" numberOfLines={showsPhoto || (item.kind === 'video' && uri) ? 1 : 2} maxFontSizeMultiplier={1.3} center>
            {nameOf(item)}
          </Text>
        </View>
      )}
      {status && (
        <View style={styles.status}>
          <Badge {...status} label={moving ? `${percent}%` : status.label} />
        </View>
      )}
      {moving && <ProgressBar value={percent / 100} tone="info" style={labelled ? styles.barUnderLabel : styles.barOnPhoto} />}
      {choosing && !disabled && (
        <View style={[styles.ring, selected && { borderColor: colors.primary }]}>
          <View
            style={[
              styles.disc,
              { backgroundColor: colors[selected ? 'primary' : 'surface'], borderColor: colors[selected ? 'surface' : 'outline'] },
            ]}>
            {selected && <Icon path={mdiCheckBold} tone="onPrimary" size={16} />}
          </View>
        </View>
      )}
    </Pressable>
  );
}

export default memo(MediaTile);

// The picture would cover a ring inside. As a plain object it is an inline style, which wins over the page's.
const focusRingOutside = { outlineOffset: 1 };
const bottom = { position: 'absolute', left: 0, right: 0, bottom: 0 };

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: radii.input },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
  label: { ...bottom, paddingHorizontal: 6, paddingTop: 4, paddingBottom: 6 },
  status: { position: 'absolute', top: 6, left: 6 },
  lock: { position: 'absolute', top: 6, right: 6, padding: 4, borderRadius: radii.pill },
  barUnderLabel: bottom,
  barOnPhoto: { ...bottom, margin: 8 },
  ring: { ...bottom, top: 0, alignItems: 'flex-end', padding: 3, borderWidth: 3, borderColor: 'transparent', borderRadius: radii.input },
  disc: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: radii.pill },
});
