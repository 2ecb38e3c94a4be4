import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { mdiChevronDown, mdiChevronUp } from '@mdi/js';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Spinner from '../../components/Spinner';
import Text from '../../components/Text';
import { watchKeys } from '../../platform/deskInput';
import { useOnline } from '../../queries/connection';
import { usePageAddress } from '../../queries/pdfPages';
import { formatNumber } from '../../utils/format';
import { nameOf } from './describeMedia';
import { Centre, Layer, Remark } from './viewerParts';

const KEY_STEPS = { ArrowUp: -1, PageUp: -1, ArrowDown: 1, PageDown: 1 };

/** Pages turn up and down, since left and right lead to other files. `children` is the first, which is stored and so there offline. */
export default function PdfPages({ children, ...props }) {
  const { item, isCurrent } = props;
  const [page, setPage] = useState(1);
  const [tries, setTries] = useState(0);
  const turn = (step) => setPage(Math.min(Math.max(page + step, 1), item.pageCount));
  const pressKey = useEffectEvent((key) => KEY_STEPS[key] && turn(KEY_STEPS[key]));
  useEffect(() => (isCurrent ? watchKeys((key) => pressKey(key)) : undefined), [isCurrent]);

  return (
    <>
      {page === 1 ? children : <LaterPage key={`${page} ${tries}`} {...props} page={page} onRetry={() => setTries(tries + 1)} />}
      {isCurrent && (
        <Remark style={pager}>
          <IconButton icon={mdiChevronUp} label="Previous page" tone="onViewer" disabled={page === 1} onPress={() => turn(-1)} />
          <Text role="status" tone="onViewer">
            Page {formatNumber(page)} of {formatNumber(item.pageCount)}
          </Text>
          <IconButton icon={mdiChevronDown} label="Next page" tone="onViewer" disabled={page === item.pageCount} onPress={() => turn(1)} />
        </Remark>
      )}
    </>
  );
}

const pager = { flexDirection: 'row', alignItems: 'center', gap: 4, paddingTop: 0, paddingRight: 0, paddingBottom: 0, paddingLeft: 0 };

function LaterPage({ item, page, zoomStyle, screenReaderProps, onRetry }) {
  const online = useOnline();
  const address = usePageAddress(item.id, page);
  const [outcome, setOutcome] = useState(null);
  if (outcome !== 'loaded' && (!online || address.isError || outcome === 'failed')) {
    const retry = () => address.refetch().then(onRetry);
    return (
      <Centre>
        <Text tone="onViewer" center>
          {online ? 'This page could not be loaded.' : 'Pages after the first need a connection.'}
        </Text>
        {online && <Button label="Try again" onPress={retry} />}
      </Centre>
    );
  }
  return (
    <>
      {!outcome && (
        <Centre>
          <Spinner size="large" tone="onViewer" />
        </Centre>
      )}
      <Animated.View
        accessible
        role="img"
        aria-label={`${nameOf(item)}, page ${page}`}
        {...screenReaderProps}
        style={[StyleSheet.absoluteFill, zoomStyle]}>
        {address.data && <Layer source={{ uri: address.data }} onLoad={() => setOutcome('loaded')} onError={() => setOutcome('failed')} />}
      </Animated.View>
    </>
  );
}
