import { useState } from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import TextField from '../../components/TextField';

export default function DeleteCaseDialog({ caseRecord: { refCode, title }, ...dialog }) {
  const [typed, setTyped] = useState('');
  return (
    <ConfirmDialog
      {...dialog}
      danger
      title={`Delete ${refCode}?`}
      message={`“${title}” will be deleted for everyone, with its tasks, photos, files, notes and share links. This cannot be undone.`}
      confirmLabel="Delete case"
      disabled={typed.trim().toUpperCase() !== refCode}>
      <TextField label={`Type ${refCode} to confirm`} value={typed} onChange={setTyped} autoCapitalize="characters" autoCorrect={false} />
    </ConfirmDialog>
  );
}
