import { formatSize } from '@teamcase/domain/fileSize';
import Button from '../../components/Button';
import { Inline, Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import SaveButton from '../../components/SaveButton';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useOnline } from '../../queries/connection';

/** The button that starts a download from `queries/handover`, with its progress and its failure. */
export default function DownloadControl({ download, onDone, ...button }) {
  const online = useOnline();
  const toast = useToast();
  function onSuccess(fileName) {
    toast(`Exported as ${fileName}`);
    onDone?.();
  }
  return (
    <Stack>
      {download.error && <Notice tone="danger">{download.error.message}</Notice>}
      <SaveButton {...button} online={online} loading={download.isPending} onPress={() => download.mutate(undefined, { onSuccess })} />
      {download.isPending && download.bytes > 0 && (
        <Inline spread>
          <Text tone="muted">{`${formatSize(download.bytes)} received`}</Text>
          <Button label="Cancel" kind="text" compact onPress={download.cancel} />
        </Inline>
      )}
    </Stack>
  );
}
