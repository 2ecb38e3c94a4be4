import Avatar from '../../components/Avatar';
import { useMembers } from '../../queries/members';
import { useMember } from '../../queries/session';

export const NOBODY = { value: null, label: 'Nobody', left: <Avatar size={32} /> };

/** The people to choose from, me first. A former member is listed only while they are the one chosen. */
export function useMemberOptions(chosenId) {
  const me = useMember();
  const { data: members = [me] } = useMembers();
  const others = members.filter(({ id, active }) => id !== me.id && (active || id === chosenId));
  function describe({ id, displayName, email, active }) {
    if (id === me.id) return 'Me';
    if (!active) return 'No longer in the team';
    return members.some((other) => other.id !== id && other.displayName === displayName) ? email : undefined;
  }

  return [me, ...others.sort((a, b) => a.displayName.localeCompare(b.displayName))].map((member) => ({
    value: member.id,
    label: member.displayName,
    description: describe(member),
    left: <Avatar name={member.displayName} size={32} />,
  }));
}
