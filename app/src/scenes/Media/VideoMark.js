import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { mdiPlay } from '@mdi/js';
import { useTheme } from 'styled-components/native';
import Icon from '../../icons/Icon';
import { useConfirmed } from '../../queries/confirmed';
import { useOnline } from '../../queries/connection';
import { lacksFrame, supplyFrame } from '../../services/media/videoFrames';
import { radii } from '../../utils/theme';

/** Lies over a video's tile. It tells a frame from a photo, and sees to it that the video gets one. */
export default function VideoMark({ item, hasPicture }) {
  const { colors } = useTheme();
  const { put } = useConfirmed();
  const wanted = useOnline() && lacksFrame(item);
  useEffect(() => {
    if (wanted) supplyFrame(item.id, put.media);
  }, [wanted, item.id, put]);

  return (
    hasPicture && (
      <View style={styles.centre}>
        <View style={[styles.disc, { backgroundColor: colors.backdrop }]}>
          <Icon path={mdiPlay} tone="onViewer" size={24} />
        </View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  centre: { position: 'absolute', top: 0, right: 0, bottom: 26, left: 0, alignItems: 'center', justifyContent: 'center' },
  disc: { padding: 6, borderRadius: radii.pill },
});
