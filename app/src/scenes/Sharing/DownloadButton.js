import { useEffect, useEffectEvent, useState } from 'react';
import { formatSize } from '@teamcase/domain/fileSize';
import Button from '../../components/Button';
import { Inline, Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import ProgressBar from '../../components/ProgressBar';
import SaveButton from '../../components/SaveButton';
import Text from '../../components/Text';
import { useOnline } from '../../queries/connection';
import { formatNumber } from '../../utils/format';

// One file that is stuck must not hold back the rest for good.
const PATIENCE_MS = 60_000;

/** Starts a `download` of queries/handover.js, once none of the `media` that go into it is still being prepared. */
export default function DownloadButton({ download, media = [], ...button }) {
  const online = useOnline();
  const [waitedFor, setWaitedFor] = useState(0);
  const left = media.filter(({ preparing }) => preparing).length;
  const total = Math.max(waitedFor, left);

  function start() {
    setWaitedFor(0);
    download.mutate();
  }
  const startWhenReady = useEffectEvent(start);
  useEffect(() => {
    if (waitedFor === 0) return undefined;
    const timer = setTimeout(() => startWhenReady(), left === 0 ? 0 : PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [waitedFor, left]);

  const status = `Preparing photos and videos: ${formatNumber(total - left)} of ${formatNumber(total)}`;
  return (
    <>
      {download.error && <Notice tone="danger">{download.error.message}</Notice>}
      <SaveButton
        {...button}
        online={online}
        loading={download.isPending || waitedFor > 0}
        onPress={() => (left > 0 ? setWaitedFor(left) : start())}
      />
      {waitedFor > 0 && (
        <Stack gap={4}>
          <ProgressBar value={1 - left / total} />
          <Inline spread>
            <Text role="status" tone="muted" style={{ flex: 1 }}>
              {status}
            </Text>
            <Button label="Cancel" kind="text" compact onPress={() => setWaitedFor(0)} />
          </Inline>
        </Stack>
      )}
      {download.isPending && (
        <Inline spread>
          <Text tone="muted">{download.bytes > 0 ? `${formatSize(download.bytes)} received` : 'Downloading…'}</Text>
          <Button label="Cancel" kind="text" compact onPress={download.cancel} />
        </Inline>
      )}
    </>
  );
}
