import { useState } from 'react';
import { mdiDeleteForeverOutline } from '@mdi/js';
import { confirmsName } from '@teamcase/domain/members';
import ConfirmDialog from '../../components/ConfirmDialog';
import Row from '../../components/Row';
import TextField from '../../components/TextField';
import { deleteOrganisation } from '../../queries/account';
import { useMember } from '../../queries/session';

export default function DeleteOrganisation() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row icon={mdiDeleteForeverOutline} tone="danger" title="Delete organisation" right={null} onPress={() => setAsking(true)} />
      {asking && <Confirmation onClose={() => setAsking(false)} />}
    </>
  );
}

function Confirmation({ onClose }) {
  const me = useMember();
  const { name } = me.organisation;
  const [typed, setTyped] = useState('');
  return (
    <ConfirmDialog
      danger
      title={`Delete ${name}?`}
      message="All its cases, tasks, photos, files and share links are destroyed at once, for everyone. Nothing goes to a trash, and this cannot be undone. Export what you need first."
      confirmLabel="Delete for good"
      disabled={!confirmsName(typed, name)}
      onConfirm={() => deleteOrganisation(me, typed)}
      onClose={onClose}>
      <TextField label={`Type ${name} to confirm`} value={typed} onChange={setTyped} autoCapitalize="none" autoCorrect={false} />
    </ConfirmDialog>
  );
}
