import { useState } from 'react';
import { mdiDeleteOutline, mdiPencilOutline } from '@mdi/js';
import ConfirmDialog from '../../components/ConfirmDialog';
import Menu from '../../components/Menu';
import { useOutbox } from '../../queries/outbox';
import { deleteFolder } from '../../services/outbox/kinds/media';
import FolderSheet from './FolderSheet';

export default function FolderMenu({ caseId, folder, visible, onClose }) {
  const outbox = useOutbox();
  const [step, setStep] = useState(null);
  const finish = () => setStep(null);
  const items = [
    { label: 'Rename', icon: mdiPencilOutline, onPress: () => setStep('rename') },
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
          message="Its photos and files stay in the case, outside any folder."
          confirmLabel="Delete folder"
          onConfirm={() => outbox.run(deleteFolder, { id: folder.id, caseId })}
          onClose={finish}
        />
      )}
    </>
  );
}
