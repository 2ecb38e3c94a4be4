import { memo } from 'react';
import { mdiClose } from '@mdi/js';
import { formatSize } from '@teamcase/domain/fileSize';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { Inline, Stack } from '../../components/Layout';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import { useUploadPercent, useUploadQueue } from '../../queries/uploads';
import { statusOf } from './describeMedia';
import Thumbnail from './Thumbnail';

const PICTURE = 60;

function UploadRow({ upload, onCancel, onRedirect }) {
  const queue = useUploadQueue();
  const percent = useUploadPercent(upload.id);
  const { mediaId, fileName, mimeType, sizeBytes, caseLabel, failure } = upload;

  return (
    <Inline role="listitem" gap={12} style={{ alignItems: 'flex-start' }}>
      <Thumbnail item={{ id: mediaId, mimeType, hasThumbnail: false }} size={PICTURE} />
      <Stack grow gap={2}>
        <Text bold numberOfLines={1}>
          {fileName}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {formatSize(sizeBytes)} · {caseLabel}
        </Text>
        <Inline style={{ marginTop: 2 }}>
          <Badge {...statusOf(upload, percent)} />
          {percent !== null && !failure && <ProgressBar value={percent / 100} label={`Sending ${fileName}`} style={{ flex: 1 }} />}
        </Inline>
        {failure && (
          <>
            <Text tone="danger">{failure.message}</Text>
            <Inline wrap gap={0} style={{ marginLeft: -14, marginRight: -48 }}>
              {failure.cause === 'case' && <Button kind="text" compact label="Send to another case" onPress={() => onRedirect(upload)} />}
              <Button kind="text" compact label="Retry" aria-label={`Retry ${fileName}`} onPress={() => queue.retry(upload.id)} />
            </Inline>
          </>
        )}
      </Stack>
      <IconButton icon={mdiClose} tone="muted" size={20} label={`Cancel ${fileName}`} style={{ marginRight: -12 }} onPress={() => onCancel(upload)} />
    </Inline>
  );
}

export default memo(UploadRow);
