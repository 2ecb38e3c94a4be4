import { useState } from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import SelectField from '../../components/SelectField';
import { useToast } from '../../components/Toast';
import { useMember } from '../../queries/session';
import { useOpenWork, useTeamActions } from '../../queries/team';
import { formatCount } from '../../utils/format';
import { useMemberOptions } from '../Forms/useMemberOptions';
import UnsentWorkNotice from '../Settings/UnsentWorkNotice';

function describeHandover({ cases, tasks }) {
  const work = [cases && formatCount(cases, 'open case'), tasks && formatCount(tasks, 'open task')].filter(Boolean);
  return work.length > 0 ? `${work.join(' and ')} will be handed over.` : 'There is none at the moment.';
}

/** Also for leaving, when `member` is me. */
export default function RemoveMemberDialog({ member, onClose }) {
  const me = useMember();
  const toast = useToast();
  const { removeMember } = useTeamActions();
  const { data: work } = useOpenWork(member.id);
  const isLeaving = member.id === me.id;
  const [receiverId, setReceiverId] = useState(isLeaving ? me.organisation.ownerId : me.id);
  const receivers = useMemberOptions().filter(({ value }) => value !== member.id);

  async function remove() {
    await removeMember(member.id, receiverId);
    if (!isLeaving) toast(`${member.displayName} was removed`);
  }

  const wording = isLeaving
    ? {
        title: `Leave ${me.organisation.name}?`,
        message: 'You lose access at once and need a new invite to return. Your share links and pending invites stop working.',
        confirmLabel: 'Leave organisation',
      }
    : {
        title: `Remove ${member.displayName}?`,
        message: 'They lose access at once, and their share links and pending invites stop working. Their name stays on what they did.',
        confirmLabel: 'Remove from team',
      };
  return (
    <ConfirmDialog {...wording} danger onConfirm={remove} onClose={onClose}>
      <SelectField
        label="Hand open work to"
        hint={work ? describeHandover(work) : 'Open cases and tasks will be handed over.'}
        options={receivers}
        value={receiverId}
        onChange={setReceiverId}
      />
      {isLeaving && <UnsentWorkNotice memberId={me.id} consequence="Once you have left, nothing more can be sent." />}
    </ConfirmDialog>
  );
}
