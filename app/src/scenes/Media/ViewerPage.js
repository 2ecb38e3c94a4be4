import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { formatSize } from '@teamcase/domain/fileSize';
import DrawingLayer from '../../components/DrawingLayer';
import Spinner from '../../components/Spinner';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import VideoPlayer, { playsVideos } from '../../platform/VideoPlayer';
import { useOnline } from '../../queries/connection';
import { useSignedAddress, useThumbnail } from '../../queries/mediaAddresses';
import { useQueuedUri } from '../../queries/uploads';
import { lookOf, nameOf } from './describeMedia';
import PdfPages from './PdfPages';
import { Centre, Layer, Remark } from './viewerParts';

export default function ViewerPage(props) {
  const { item, isCurrent } = props;
  if (item.gone) return <FileCard {...props} openButton={null} remark="It has been deleted." />;
  if (item.upload && !item.hasThumbnail) return item.kind === 'image' ? <QueuedPicture {...props} /> : <FileCard {...props} />;
  if (item.kind === 'video' && playsVideos && isCurrent) return <Video {...props} />;
  if (item.pageCount > 1)
    return (
      <PdfPages {...props}>
        <Picture {...props} />
      </PdfPages>
    );
  return item.hasThumbnail ? <Picture {...props} /> : <FileCard {...props} />;
}

/** The thumbnail shows at once, offline too, and the sharp picture takes its place. */
function Picture(props) {
  const { item, isCurrent, openButton, zoomStyle, screenReaderProps } = props;
  const online = useOnline();
  const thumbnail = useThumbnail(item);
  const { url, renew, failed, needsConnection } = useSignedAddress(item, 'preview');
  const [sharp, setSharp] = useState(false);
  const givenUp = !sharp && (failed || (!online && needsConnection));
  if (givenUp && !thumbnail) return <FileCard {...props} />;

  return (
    <>
      {!sharp && !thumbnail && (
        <Centre>
          <Spinner size="large" tone="onViewer" />
        </Centre>
      )}
      <Animated.View accessible role="img" aria-label={nameOf(item)} {...screenReaderProps} style={[StyleSheet.absoluteFill, zoomStyle]}>
        {thumbnail && <Layer source={{ uri: thumbnail }} />}
        {url && !givenUp && <Layer source={{ uri: url }} onLoad={() => setSharp(true)} onError={renew} />}
        {(sharp || !!thumbnail) && <DrawingLayer drawing={item.markup} />}
      </Animated.View>
      {item.kind === 'video' && isCurrent && <Centre style={{ pointerEvents: 'box-none' }}>{openButton}</Centre>}
      {givenUp && (
        <Remark style={item.pageCount > 1 && { bottom: 68 }}>
          <Text variant="caption" tone="onViewer" center>
            Small copy. The full picture {online ? 'could not be loaded' : 'needs a connection'}.
          </Text>
        </Remark>
      )}
    </>
  );
}

function QueuedPicture(props) {
  const { item, zoomStyle, screenReaderProps } = props;
  const uri = useQueuedUri(item.upload);
  const [undecodable, setUndecodable] = useState(null);
  if (uri && uri === undecodable) return <FileCard {...props} />;
  return (
    <Animated.View accessible role="img" aria-label={nameOf(item)} {...screenReaderProps} style={[StyleSheet.absoluteFill, zoomStyle]}>
      {uri && <Layer source={{ uri }} onError={() => setUndecodable(uri)} />}
      {uri && <DrawingLayer drawing={item.markup} />}
    </Animated.View>
  );
}

function Video(props) {
  const online = useOnline();
  const { url, renew, failed } = useSignedAddress(props.item, 'original');
  const [unplayable, setUnplayable] = useState(false);
  if (failed || unplayable) return <FileCard {...props} remark={online && 'This browser cannot play it.'} />;
  if (!url) return <FileCard {...props} />;
  return <VideoPlayer url={url} label={nameOf(props.item)} onError={renew} onUnplayable={() => setUnplayable(true)} />;
}

function FileCard({ item, isCurrent, remark, openButton, screenReaderProps }) {
  return (
    <Centre>
      <Icon path={lookOf(item.mimeType).icon} size={88} tone="onViewer" />
      <View accessible {...screenReaderProps} style={{ gap: 4, maxWidth: '100%' }}>
        <Text variant="heading" tone="onViewer" center numberOfLines={4}>
          {item.fileName}
        </Text>
        <Text tone="onBandMuted" center>
          {[formatSize(item.sizeBytes), remark].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View style={{ minHeight: 52, marginTop: 8 }}>{isCurrent && openButton}</View>
    </Centre>
  );
}
