import { memo, useState } from 'react';
import { mdiClose } from '@mdi/js';
import { formatSize } from '@teamcase/domain/fileSize';
import { describeValue } from '@teamcase/domain/activity';
import { MEDIA_FIELDS } from '@teamcase/domain/media';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import ConflictDialog from '../../components/ConflictDialog';
import IconButton from '../../components/IconButton';
import { Inline, Stack } from '../../components/Layout';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import { useUploadPercent, useUploadQueue, useUploads } from '../../queries/uploads';
import { formatCount } from '../../utils/format';
import { asEntry } from './arrangeMedia';
import CaseChooser from './CaseChooser';
import { statusOf } from './describeMedia';
import Thumbnail from './Thumbnail';

const PICTURE = 60;

/**
 * A queued file with its progress, and all that can be done about it. It is `bare` where the file is already shown and named.
 * `onCancelling` is told just before it leaves the queue.
 */
function UploadRow({ upload, bare, onCancelling }) {
  const queue = useUploadQueue();
  const percent = useUploadPercent(upload.id);
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const { id, fileName, sizeBytes, caseLabel, edits, arrived, failure } = upload;

  // Only what can help: a file that the server refused would be refused again.
  const remedy = {
    attempts: { label: 'Retry', 'aria-label': `Retry ${fileName}`, onPress: () => queue.retry(id) },
    case: !arrived && { label: 'Send to another case', onPress: () => setDialog('redirect') },
    conflict: { label: 'Compare', onPress: () => setDialog('conflict') },
  }[failure?.cause];

  function cancel() {
    onCancelling?.();
    return queue.cancel(upload);
  }

  return (
    <Inline role="listitem" gap={12} style={{ alignItems: 'flex-start' }}>
      {!bare && <Thumbnail item={asEntry(upload)} size={PICTURE} />}
      <Stack grow gap={2}>
        {!bare && (
          <Text bold numberOfLines={1}>
            {fileName}
          </Text>
        )}
        {!bare && !!edits?.caption && <Text selectable>{edits.caption}</Text>}
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {formatSize(sizeBytes)} · {caseLabel}
        </Text>
        <Inline style={{ marginTop: 2 }}>
          <Badge {...statusOf(upload, percent)} />
          {Number.isInteger(percent) && !failure && <ProgressBar value={percent / 100} label={`Sending ${fileName}`} style={{ flex: 1 }} />}
        </Inline>
        {failure && <Text tone="danger">{failure.message}</Text>}
        {remedy && <Button kind="text" compact style={{ alignSelf: 'flex-start', marginLeft: -14 }} {...remedy} />}
      </Stack>
      <IconButton
        icon={mdiClose}
        tone="muted"
        size={20}
        label={`Cancel ${fileName}`}
        style={{ marginRight: -12 }}
        onPress={arrived && !edits ? () => queue.cancel(upload) : () => setDialog('cancel')}
      />
      {dialog === 'cancel' && (
        <ConfirmDialog
          danger
          title={arrived ? 'Drop your changes?' : 'Cancel this upload?'}
          message={
            arrived
              ? `What you changed about “${fileName}” on this device will not be sent.`
              : `“${fileName}” will not be added to the case. A photo that was taken in the app has no other copy.`
          }
          confirmLabel={arrived ? 'Drop changes' : 'Cancel upload'}
          cancelLabel="Keep it"
          onConfirm={cancel}
          onClose={closeDialog}
        />
      )}
      {dialog === 'redirect' && <Redirection caseId={upload.caseId} onClose={closeDialog} />}
      {dialog === 'conflict' && failure?.newer && <Comparison upload={upload} onClose={closeDialog} />}
    </Inline>
  );
}

export default memo(UploadRow);

function Redirection({ caseId, onClose }) {
  const queue = useUploadQueue();
  const stranded = useUploads().filter((upload) => upload.caseId === caseId && !upload.arrived);
  return (
    <CaseChooser
      title={`Send ${formatCount(stranded.length, 'file')} to`}
      exceptId={caseId}
      onChoose={(caseRecord) => stranded.forEach((upload) => queue.redirect(upload, caseRecord))}
      onClose={onClose}
    />
  );
}

function Comparison({ upload: { id, edits, failure }, onClose }) {
  const queue = useUploadQueue();
  const describe = ([name, newer]) => ({
    name,
    label: MEDIA_FIELDS[name].label,
    newer: describeValue(name, newer),
    mine: describeValue(name, edits[name]),
    changedByMe: true,
  });
  return (
    <ConflictDialog
      fields={Object.entries(failure.newer).map(describe)}
      onReapply={(keptNames) => queue.settle(id, keptNames).then(onClose)}
      onClose={onClose}
    />
  );
}
