import { TASK_FIELD_LABELS } from '@teamcase/domain/tasks';
import Menu from '../../components/Menu';
import { NOBODY, useMemberOptions } from '../Forms/useMemberOptions';

export default function AssigneeMenu({ value, onChoose, ...menu }) {
  const people = [NOBODY, ...useMemberOptions(value)];
  const items = people.map((person) => ({ ...person, selected: person.value === value, onPress: () => onChoose(person.value) }));
  return <Menu title={TASK_FIELD_LABELS.assigneeMemberId} items={items} {...menu} />;
}
