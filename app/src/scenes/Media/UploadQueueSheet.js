import { useState } from 'react';
import { mdiCloudCheckOutline, mdiCloudOffOutline } from '@mdi/js';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import { Inline, Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Spinner from '../../components/Spinner';
import { EmptyState } from '../../components/States';
import Text from '../../components/Text';
import { useOnline } from '../../queries/connection';
import { usePreparingCount, useUploadQueue, useUploads } from '../../queries/uploads';
import { formatCount, formatNumber } from '../../utils/format';
import CaseChooser from './CaseChooser';
import UploadRow from './UploadRow';

const ROWS_AT_A_TIME = 40;

export default function UploadQueueSheet({ onClose }) {
  const queue = useUploadQueue();
  const uploads = useUploads();
  const preparing = usePreparingCount();
  const online = useOnline();
  const [shownCount, setShownCount] = useState(ROWS_AT_A_TIME);
  const [cancelling, setCancelling] = useState(null);
  const [redirecting, setRedirecting] = useState(null);

  const failed = uploads.filter(({ failure }) => failure);
  const listed = [...failed, ...uploads.filter(({ failure }) => !failure)];
  const worthRetrying = failed.filter(({ failure }) => failure.cause === 'attempts');
  const stranded = uploads.filter(({ caseId }) => caseId === redirecting?.caseId);
  const footer = worthRetrying.length > 1 && <Button label="Retry all" onPress={() => worthRetrying.forEach(({ id }) => queue.retry(id))} />;

  return (
    <Sheet title="Upload queue" onClose={onClose} footer={footer}>
      {!online && uploads.length > 0 && (
        <Notice tone="warning" icon={mdiCloudOffOutline}>
          These files are safe on this device. They will be sent when the connection returns.
        </Notice>
      )}
      {listed.length > 0 && (
        <Stack role="list" gap={16}>
          {listed.slice(0, shownCount).map((upload) => (
            <UploadRow key={upload.id} upload={upload} onCancel={setCancelling} onRedirect={setRedirecting} />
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
      {preparing > 0 && (
        <Inline gap={12}>
          <Spinner label="Preparing" />
          <Text tone="muted">Preparing {formatCount(preparing, 'file')}. Keep the app open.</Text>
        </Inline>
      )}
      {listed.length + preparing === 0 && <EmptyState icon={mdiCloudCheckOutline} title="Nothing is waiting to be sent" />}

      {uploads.some(({ id }) => id === cancelling?.id) && (
        <ConfirmDialog
          danger
          title="Cancel this upload?"
          message={`“${cancelling.fileName}” will not be added to the case. A photo that was taken in the app has no other copy.`}
          confirmLabel="Cancel upload"
          cancelLabel="Keep it"
          onConfirm={() => queue.cancel(cancelling)}
          onClose={() => setCancelling(null)}
        />
      )}
      {stranded.length > 0 && (
        <CaseChooser
          title={`Send ${formatCount(stranded.length, 'file')} to`}
          exceptId={redirecting.caseId}
          onChoose={(caseRecord) => stranded.forEach((upload) => queue.redirect(upload, caseRecord))}
          onClose={() => setRedirecting(null)}
        />
      )}
    </Sheet>
  );
}
