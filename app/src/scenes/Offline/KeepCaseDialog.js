import { useState } from 'react';
import { formatSize } from '@teamcase/domain/fileSize';
import ConfirmDialog from '../../components/ConfirmDialog';
import { QueryState } from '../../components/States';
import { useToast } from '../../components/Toast';
import { useCaseMedia } from '../../queries/media';
import { useKeptCase } from '../../queries/savedOnDevice';
import { sizeOfFiles } from '../../services/media/keptFiles';
import { formatCount } from '../../utils/format';

/** Keeps a case on the device, after saying how much that takes, or stops keeping one that is. */
export default function KeepCaseDialog({ caseRecord: { id, refCode }, onClose }) {
  const { isKept, keep, release } = useKeptCase(id);
  const [wasKept] = useState(isKept);
  const { query, items } = useCaseMedia(id);
  const toast = useToast();
  const files = `${formatCount(items.length, 'file')}, about ${formatSize(sizeOfFiles(items))}`;

  if (wasKept) {
    const message = `Its files will need a connection again. ${items.length > 0 ? `That frees ${files}. ` : ''}Nothing is deleted from the case.`;
    return <ConfirmDialog title={`Stop keeping ${refCode}?`} message={message} confirmLabel="Stop keeping" onConfirm={release} onClose={onClose} />;
  }

  const isKnown = !!query.data && !query.hasNextPage;
  const now = items.length > 0 ? `That downloads ${files}.` : 'It has no files yet.';
  return (
    <ConfirmDialog
      title={`Keep ${refCode} on this device?`}
      message={isKnown && `${now} Its pictures and documents then open without a connection, and new ones follow by themselves.`}
      confirmLabel="Keep on this device"
      disabled={!isKnown}
      onConfirm={() => keep().then(() => toast(`${refCode} is being saved. Settings shows when it is ready.`))}
      onClose={onClose}>
      {!isKnown && <QueryState query={{ ...query, data: undefined }} />}
    </ConfirmDialog>
  );
}
