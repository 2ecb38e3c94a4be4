import { useState } from 'react';
import { mdiCloudCheckOutline, mdiCloudOffOutline } from '@mdi/js';
import Button from '../../components/Button';
import { Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import { EmptyState } from '../../components/States';
import { useOnline } from '../../queries/connection';
import { useUploads } from '../../queries/uploads';
import { formatNumber } from '../../utils/format';
import UploadNotes from './UploadNotes';
import UploadRow from './UploadRow';

const ROWS_AT_A_TIME = 40;

export default function UploadQueueSheet({ onClose }) {
  const uploads = useUploads();
  const online = useOnline();
  const [shownCount, setShownCount] = useState(ROWS_AT_A_TIME);

  const failed = uploads.filter(({ failure }) => failure);
  const listed = [...failed, ...uploads.filter(({ failure }) => !failure)];

  return (
    <Sheet title="Upload queue" onClose={onClose}>
      {!online && uploads.length > 0 && (
        <Notice tone="warning" icon={mdiCloudOffOutline}>
          These files are safe on this device. They will be sent when the connection returns.
        </Notice>
      )}
      {listed.length > 0 && (
        <Stack role="list" gap={16}>
          {listed.slice(0, shownCount).map((upload) => (
            <UploadRow key={upload.id} upload={upload} />
          ))}
        </Stack>
      )}
      {listed.length > shownCount && (
        <Button
          kind="text"
          label={`Show more (${formatNumber(listed.length - shownCount)})`}
          onPress={() => setShownCount(shownCount + ROWS_AT_A_TIME)}
        />
      )}
      <UploadNotes />
      {listed.length === 0 && <EmptyState icon={mdiCloudCheckOutline} title="Nothing is waiting to be sent" />}
    </Sheet>
  );
}
