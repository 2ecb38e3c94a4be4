import SwitchField from '../../components/SwitchField';
import { useMemberName } from '../../queries/members';
import { formatCount } from '../../utils/format';
import { useTasksToChange } from './useTasksToChange';

/** Offers to give the present owner's open tasks to the next. The value is the `move` of a case's write, or undefined. */
export default function MoveTasksField({ caseRecord, nextOwnerId, value, onChange }) {
  const nameOf = useMemberName();
  const tasks = useTasksToChange(caseRecord, caseRecord.ownerMemberId);
  if (tasks.length === 0) return null;
  return (
    <SwitchField
      label={`Also move ${nameOf(caseRecord.ownerMemberId)}'s ${formatCount(tasks.length, 'open task')} to ${nameOf(nextOwnerId)}`}
      value={!!value}
      onChange={(moves) => onChange(moves ? { tasks } : undefined)}
    />
  );
}
