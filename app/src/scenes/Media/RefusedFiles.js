import Button from '../../components/Button';
import { Stack } from '../../components/Layout';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useUploadQueue } from '../../queries/uploads';
import { useStore } from '../../queries/useStore';
import { formatCount } from '../../utils/format';

const distinct = (files, name) => [...new Set(files.map((file) => file[name]))];

/** Names each picked file that was not taken, on whichever screen the person has moved to. */
export default function RefusedFiles() {
  const { refused } = useUploadQueue();
  const files = useStore(refused);
  if (files.length === 0) return null;
  const close = () => refused.set([]);
  const title = `${formatCount(files.length, 'file was', 'files were')} not added to ${distinct(files, 'refCode').join(', ')}`;
  return (
    <Sheet title={title} onClose={close} footer={<Button label="OK" onPress={close} />}>
      {distinct(files, 'message').map((message) => (
        <Stack key={message} gap={2}>
          <Text variant="large" bold>
            {files.flatMap((file) => (file.message === message ? file.fileName : [])).join(', ')}
          </Text>
          <Text tone="danger">{message}</Text>
        </Stack>
      ))}
    </Sheet>
  );
}
