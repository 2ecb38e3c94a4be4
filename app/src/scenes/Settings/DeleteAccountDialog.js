import { useState } from 'react';
import { accountErrors, deleteAccountSchema } from '@teamcase/domain/accounts';
import { isOwner } from '@teamcase/domain/permissions';
import ConfirmDialog from '../../components/ConfirmDialog';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import { deleteAccount } from '../../queries/account';
import { useSession } from '../../queries/session';
import UnsentWorkNotice from './UnsentWorkNotice';

const FOR_GOOD = 'Your name and address are erased, and all your devices are signed out. This cannot be undone.';
const WORK_STAYS = 'What you wrote and uploaded stays with your team, under “Former member”. Your open cases and tasks go to its owner.';

export default function DeleteAccountDialog({ onClose }) {
  const { user, memberships } = useSession();
  const [typed, setTyped] = useState('');
  // The account is gone a moment before this screen is.
  if (!user) return null;

  const owned = memberships.filter(isOwner).map(({ organisation }) => organisation.name);
  const isConfirmed = deleteAccountSchema.safeParse({ email: typed }).data?.email === user.email;
  return (
    <ConfirmDialog
      danger
      title="Delete your account?"
      message={memberships.length > 0 ? `${FOR_GOOD}\n\n${WORK_STAYS}` : FOR_GOOD}
      confirmLabel="Delete my account"
      disabled={!isConfirmed}
      onConfirm={() => deleteAccount(user.email)}
      onClose={onClose}>
      {owned.length > 0 ? (
        <Notice tone="warning">{accountErrors.stillOwner({ names: owned }).message}</Notice>
      ) : (
        <>
          <UnsentWorkNotice consequence="That work is deleted too." />
          <TextField
            label="Type your e-mail to confirm"
            hint={user.email}
            value={typed}
            onChange={setTyped}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
    </ConfirmDialog>
  );
}
