import { useState } from 'react';
import { mdiDeleteOutline, mdiLockOpenVariantOutline, mdiLockOutline, mdiPencilOutline } from '@mdi/js';
import ConfirmDialog from '../../components/ConfirmDialog';
import Menu from '../../components/Menu';
import { useToast } from '../../components/Toast';
import { useOutbox } from '../../queries/outbox';
import { deleteFolder } from '../../services/outbox/kinds/media';
import { ONLY_SHARERS, useMarks } from '../Sharing/useMarks';
import FolderSheet from './FolderSheet';

export default function FolderMenu({ caseRecord, folder, visible, onClose }) {
  const caseId = caseRecord.id;
  const toast = useToast();
  const marks = useMarks(caseRecord);
  const outbox = useOutbox();
  const [step, setStep] = useState(null);
  const finish = () => setStep(null);
  const marking = folder?.internal
    ? {
        label: 'Take the internal mark off',
        icon: mdiLockOpenVariantOutline,
        description: marks.mayShare ? 'Clients get its files again, also through links that exist already.' : ONLY_SHARERS,
        disabled: !marks.mayShare,
      }
    : { label: 'Mark internal', icon: mdiLockOutline, description: 'Keeps the folder and its files from clients.' };
  const items = [
    { label: 'Rename', icon: mdiPencilOutline, onPress: () => setStep('rename') },
    { ...marking, onPress: () => marks.folder(folder, !folder.internal).catch((error) => toast(error.message)) },
    { label: 'Delete folder', icon: mdiDeleteOutline, danger: true, onPress: () => setStep('delete') },
  ];
  return (
    <>
      <Menu visible={visible} title={folder?.name} items={items} onClose={onClose} />
      {step === 'rename' && <FolderSheet caseId={caseId} folder={folder} onClose={finish} />}
      {step === 'delete' && (
        <ConfirmDialog
          danger
          title={`Delete “${folder.name}”?`}
          message={`Its photos and files stay in the case, outside any folder.${folder.internal ? ' They stay internal.' : ''}`}
          confirmLabel="Delete folder"
          onConfirm={() => outbox.run(deleteFolder, { id: folder.id, caseId })}
          onClose={finish}
        />
      )}
    </>
  );
}
