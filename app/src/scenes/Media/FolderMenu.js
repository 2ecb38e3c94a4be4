import { useState } from 'react';
import { mdiDeleteOutline, mdiPencilOutline } from '@mdi/js';
import ConfirmDialog from '../../components/ConfirmDialog';
import Menu from '../../components/Menu';
import { useDeleteFolder } from '../../queries/mediaActions';
import FolderSheet from './FolderSheet';

export default function FolderMenu({ caseId, folder, visible, onClose }) {
  const deleteFolder = useDeleteFolder(caseId);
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
          onConfirm={() => deleteFolder.mutateAsync(folder.id)}
          onClose={finish}
        />
      )}
    </>
  );
}
