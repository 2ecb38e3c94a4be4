import { useState } from 'react';
import { mdiAccountRemoveOutline, mdiCrownOutline, mdiExitToApp, mdiShieldAccountOutline } from '@mdi/js';
import { memberErrors } from '@teamcase/domain/members';
import { can, isOwner } from '@teamcase/domain/permissions';
import ChoiceField from '../../components/ChoiceField';
import ConfirmDialog from '../../components/ConfirmDialog';
import Menu from '../../components/Menu';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import { useMember } from '../../queries/session';
import { useTeamActions } from '../../queries/team';
import RemoveMemberDialog from './RemoveMemberDialog';
import { ROLE_HINTS, ROLE_OPTIONS } from './roles';

export default function MemberMenu({ member, ...menu }) {
  const me = useMember();
  const [dialog, setDialog] = useState(null);
  const isMe = member.id === me.id;
  const opens = (Dialog) => () => setDialog({ Dialog });

  const items = [
    can(me, 'manageAdmins') && { label: 'Change role', icon: mdiShieldAccountOutline, onPress: opens(ChangeRoleDialog) },
    can(me, 'manageOrganisation') && !isMe && { label: 'Transfer ownership', icon: mdiCrownOutline, onPress: opens(TransferDialog) },
    {
      ...(isMe ? { label: 'Leave organisation', icon: mdiExitToApp } : { label: 'Remove from team', icon: mdiAccountRemoveOutline }),
      danger: true,
      onPress: opens(isOwner(member) ? OwnerMustStay : RemoveMemberDialog),
    },
  ];
  return (
    <>
      <Menu title={member.displayName} items={items} {...menu} />
      {dialog && <dialog.Dialog member={member} onClose={() => setDialog(null)} />}
    </>
  );
}

function ChangeRoleDialog({ member, onClose }) {
  const { changeRole } = useTeamActions();
  const [role, setRole] = useState(member.role);
  const losesInvites = member.role === 'admin' && role === 'user';
  return (
    <ConfirmDialog
      title={`Change the role of ${member.displayName}`}
      confirmLabel="Save role"
      disabled={role === member.role}
      onConfirm={() => changeRole(member.id, role)}
      onClose={onClose}>
      <ChoiceField label="Role" options={ROLE_OPTIONS} value={role} onChange={setRole} hint={ROLE_HINTS[role]} />
      {losesInvites && <Notice>Invites that they sent and nobody has answered will be cancelled.</Notice>}
    </ConfirmDialog>
  );
}

function TransferDialog({ member, onClose }) {
  const { changeRole } = useTeamActions();
  return (
    <ConfirmDialog
      title={`Make ${member.displayName} the owner?`}
      message="You will become an admin, and only they can give ownership back. Your pending invites for admins will be cancelled."
      confirmLabel="Transfer ownership"
      danger
      onConfirm={() => changeRole(member.id, 'owner')}
      onClose={onClose}
    />
  );
}

function OwnerMustStay({ onClose }) {
  return (
    <Sheet title="You are the owner" onClose={onClose}>
      <Notice tone="warning">{memberErrors.ownerMustStay().message}</Notice>
    </Sheet>
  );
}
