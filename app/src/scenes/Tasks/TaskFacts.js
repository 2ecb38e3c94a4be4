import { useState } from 'react';
import { mdiAccountOutline, mdiBriefcaseOutline, mdiCalendarBlankOutline, mdiChevronDown, mdiChevronRight, mdiMapMarkerOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { CASE_FIELD_LABELS, CASE_STATUS_LABELS } from '@teamcase/domain/cases';
import { isOverdue } from '@teamcase/domain/dates';
import { TASK_FIELD_LABELS } from '@teamcase/domain/tasks';
import Card from '../../components/Card';
import { Inline } from '../../components/Layout';
import { useMemberName } from '../../queries/members';
import { formatDay } from '../../utils/format';
import { sizes } from '../../utils/theme';
import { useToday } from '../../utils/useToday';
import { isAtRest } from '../Cases/caseStatus';
import Detail from '../Cases/Detail';
import AssigneeMenu from './AssigneeMenu';
import DueDateDialog from './DueDateDialog';
import { useChangeTask } from './useChangeTask';

/** Where, who and when. The last two change in place. */
export default function TaskFacts({ caseRecord, task, editable }) {
  const navigation = useNavigation();
  const nameOf = useMemberName();
  const today = useToday();
  const change = useChangeTask(caseRecord);
  const [dialog, setDialog] = useState(null);
  const onClose = () => setDialog(null);
  const opens = (name) => ({ endIcon: mdiChevronDown, onPress: editable ? () => setDialog(name) : undefined, style: [line, half] });
  return (
    <Card style={{ gap: 0, paddingVertical: 6 }}>
      <Detail
        icon={mdiBriefcaseOutline}
        label={isAtRest(caseRecord) ? `Case, ${CASE_STATUS_LABELS[caseRecord.status].toLowerCase()}` : 'Case'}
        value={caseRecord.title}
        endIcon={mdiChevronRight}
        onPress={() => navigation.navigate('CaseDetail', { caseId: caseRecord.id, tab: 'info' }, { pop: true })}
        style={line}
      />
      <Detail icon={mdiMapMarkerOutline} label={CASE_FIELD_LABELS.locationText} value={caseRecord.locationText} style={line} />
      <Inline wrap style={{ rowGap: 0, columnGap: 12 }}>
        <Detail
          icon={mdiAccountOutline}
          label={TASK_FIELD_LABELS.assigneeMemberId}
          value={task.assigneeMemberId ? nameOf(task.assigneeMemberId) : 'Nobody'}
          {...opens('assignee')}
        />
        <Detail
          icon={mdiCalendarBlankOutline}
          label={TASK_FIELD_LABELS.dueDate}
          value={task.dueDate ? formatDay(task.dueDate, today) : 'None'}
          tone={isOverdue(task, today) ? 'danger' : 'text'}
          {...opens('date')}
        />
      </Inline>
      <AssigneeMenu
        visible={dialog === 'assignee'}
        value={task.assigneeMemberId}
        onChoose={(assigneeMemberId) => change(task, { assigneeMemberId }, assigneeMemberId ? `Given to ${nameOf(assigneeMemberId)}` : 'Unassigned')}
        onClose={onClose}
      />
      {dialog === 'date' && (
        <DueDateDialog value={task.dueDate} onChoose={(dueDate) => change(task, { dueDate }, dueDate ? 'Moved' : 'Date removed')} onClose={onClose} />
      )}
    </Card>
  );
}

const line = { minHeight: sizes.touch, paddingVertical: 4 };
const half = { flexGrow: 1, flexBasis: 150 };
