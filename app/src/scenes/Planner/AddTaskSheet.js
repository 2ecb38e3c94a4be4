import { useState } from 'react';
import { mdiPlus } from '@mdi/js';
import { can } from '@teamcase/domain/permissions';
import { TASK_FIELDS } from '@teamcase/domain/tasks';
import Row from '../../components/Row';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { useMemberName } from '../../queries/members';
import { useMember } from '../../queries/session';
import { createCase } from '../../services/outbox/kinds/cases';
import { createTask } from '../../services/outbox/kinds/tasks';
import { useForm } from '../Forms/useForm';
import CaseChooser from '../Media/CaseChooser';
import SheetForm from '../Media/SheetForm';
import { formatDay } from './dayText';

const NEW_CASE = {};

/** Asks for a case and a title. The person and the day are those of `place`. */
export default function AddTaskSheet({ place, onClose }) {
  const member = useMember();
  const [chosen, setChosen] = useState(null);
  const title = `${useMemberName()(place.assigneeMemberId) || 'Unassigned'}, ${formatDay(place.dueDate)}`;
  if (chosen) return <TitleForm title={title} caseRecord={chosen} place={place} onClose={onClose} />;
  return (
    <CaseChooser title={`Add for ${title}`} accepts={(found) => can(member, 'editCase', found)} staysOpen onChoose={setChosen} onClose={onClose}>
      {/* A new case's first task is its owner's, so it needs a person. */}
      {!!place.assigneeMemberId && <Row icon={mdiPlus} title="A new case" onPress={() => setChosen(NEW_CASE)} />}
    </CaseChooser>
  );
}

function TitleForm({ title, caseRecord, place: { assigneeMemberId, dueDate }, onClose }) {
  const { id: caseId, refCode } = caseRecord;
  const form = useForm({
    write: caseId ? createTask : createCase,
    input: caseId && { caseId, refCode },
    defaults: { title: '', dueDate, [caseId ? 'assigneeMemberId' : 'ownerMemberId']: assigneeMemberId },
    onSaved: onClose,
  });
  const { label, limit } = TASK_FIELDS.title;
  return (
    <SheetForm form={form} title={title} saveLabel={caseId ? 'Add task' : 'Add case'} onClose={onClose}>
      <Text tone="muted">{caseId ? `A task in ${refCode} ${caseRecord.title}` : 'A new case of theirs, with one task on that day.'}</Text>
      <TextField label={label} limit={limit} autoFocus onSubmitEditing={form.submit} {...form.field('title')} />
    </SheetForm>
  );
}
