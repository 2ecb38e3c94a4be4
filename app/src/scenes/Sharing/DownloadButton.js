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
  const isReady = waitedFor > 0 && left === 0;
  useEffect(() => {
    if (isReady) startWhenReady();
  }, [isReady]);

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
          <Text role="status" tone="muted">
            {status}
          </Text>
          <Inline spread>
            <Button label="Download now" kind="text" compact onPress={start} />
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
