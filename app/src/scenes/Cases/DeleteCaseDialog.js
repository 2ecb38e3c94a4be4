import { useState } from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import TextField from '../../components/TextField';
import { KEPT_IN_TRASH } from '../Trash/useRestore';

export default function DeleteCaseDialog({ caseRecord: { refCode, title }, ...dialog }) {
  const [typed, setTyped] = useState('');
  return (
    <ConfirmDialog
      {...dialog}
      danger
      title={`Delete ${refCode}?`}
      message={`“${title}” will be deleted for everyone, with its tasks, photos, files and notes, and its share links end for good. ${KEPT_IN_TRASH}`}
      confirmLabel="Delete case"
      disabled={typed.trim().toUpperCase() !== refCode}>
      <TextField label={`Type ${refCode} to confirm`} value={typed} onChange={setTyped} autoCapitalize="characters" autoCorrect={false} />
    </ConfirmDialog>
  );
}
