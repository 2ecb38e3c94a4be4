import { blankForm } from '@teamcase/domain/recordFields';
import { useState } from 'react';
import { CASE_FIELDS } from '@teamcase/domain/cases';
import { dueShortcuts } from '@teamcase/domain/dates';
import { can } from '@teamcase/domain/permissions';
import ChoiceField from '../../components/ChoiceField';
import DateField from '../../components/DateField';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SelectField from '../../components/SelectField';
import { QueryState } from '../../components/States';
import SwitchField from '../../components/SwitchField';
import TextField from '../../components/TextField';
import { useToast } from '../../components/Toast';
import { useCase } from '../../queries/cases';
import { useEntry, useOutbox } from '../../queries/outbox';
import { useMember } from '../../queries/session';
import { keyOf } from '../../services/outbox/kinds';
import { createCase, updateCase } from '../../services/outbox/kinds/cases';
import { useGoBack } from '../../utils/useGoBack';
import { useToday } from '../../utils/useToday';
import { whyNot } from '../../utils/whyNot';
import TemplatePicker from '../Checklists/TemplatePicker';
import FormScreen from '../Forms/FormScreen';
import { useDraftAddress } from '../Forms/useDraftAddress';
import { useForm } from '../Forms/useForm';
import { useMemberOptions } from '../Forms/useMemberOptions';
import SiteFields from '../Sites/SiteFields';
import { caseStatusOptions, hasUnfinishedWork } from './caseStatus';
import CloseCaseDialog from './CloseCaseDialog';
import MoveTasksField from './MoveTasksField';

export default function CaseEditorScreen({ navigation, route }) {
  const caseId = route.params?.caseId;
  const query = useCase(caseId);
  const goBack = useGoBack();
  if (!caseId || query.data)
    return (
      <CaseForm caseRecord={query.data} gone={query.error?.status === 404} draftId={route.params?.draftId} navigation={navigation} onBack={goBack} />
    );
  return (
    <Screen title="Edit case" onBack={goBack}>
      <QueryState query={query} />
    </Screen>
  );
}

function CaseForm({ caseRecord, gone, draftId, navigation, onBack }) {
  const member = useMember();
  const outbox = useOutbox();
  const toast = useToast();
  const today = useToday();
  const [closing, setClosing] = useState(false);
  const about = caseRecord && { caseId: caseRecord.id, refCode: caseRecord.refCode };
  const refusal = gone ? 'This case has been deleted.' : caseRecord && whyNot(member, 'editCase', caseRecord);
  const readOnly = !!refusal;
  // What happens to the open tasks is kept in the draft, beside its values.
  const { finish, move } = useEntry(keyOf(updateCase, { id: caseRecord?.id }))?.input ?? {};
  const form = useForm({
    write: caseRecord ? updateCase : createCase,
    input: about && { ...about, finish, move },
    draftId,
    readOnly,
    record: caseRecord,
    defaults: { ...blankForm(CASE_FIELDS), ownerMemberId: member.id, templateId: null, dueDate: null },
    onSaved(saved) {
      if (updateCase.unmet(saved)) toast(updateCase.unmet(saved));
      navigation.popTo('CaseDetail', { caseId: saved.id }, { merge: !!caseRecord });
    },
  });
  useDraftAddress(form);
  const owners = useMemberOptions(form.values.ownerMemberId);

  const ownerFixed = !!caseRecord && !can(member, 'changeCaseOwner', caseRecord);
  const field = (name) => ({ label: CASE_FIELDS[name].label, limit: CASE_FIELDS[name].limit, disabled: readOnly, ...form.field(name) });
  const closesUnfinished = caseRecord && form.values.status === 'closed' && caseRecord.status !== 'closed' && hasUnfinishedWork(caseRecord);
  const submit = closesUnfinished ? () => setClosing(true) : form.submit;
  const close = (chosen) => void outbox.send(updateCase, { ...form.entry.input, finish: chosen }, { strict: true });
  const changesOwner = caseRecord && form.entry && form.values.ownerMemberId !== caseRecord.ownerMemberId;

  return (
    <FormScreen
      form={{ ...form, submit }}
      title={caseRecord ? `Edit ${caseRecord.refCode}` : 'New case'}
      onBack={onBack}
      noteOn={!gone && caseRecord && can(member, 'addToCase', caseRecord) && about}
      notice={readOnly && <Notice>You cannot make changes here. {refusal}</Notice>}>
      <TextField {...field('title')} wraps autoFocus={!caseRecord} placeholder="What is the job?" enterKeyHint="done" />
      {!caseRecord && (
        <TemplatePicker
          value={form.values.templateId}
          isSettled={!!form.entry?.sent && !form.entry.refusal && !form.saving}
          onChange={(templateId) => form.setValue('templateId', templateId)}
        />
      )}
      <TextField {...field('description')} optional multiline />
      <SiteFields field={field} />
      <SelectField
        {...field('ownerMemberId')}
        options={owners}
        disabled={ownerFixed}
        hint={ownerFixed && !readOnly && "Only the case's owner and admins can hand it over."}
      />
      {changesOwner && (
        <MoveTasksField
          caseRecord={caseRecord}
          nextOwnerId={form.values.ownerMemberId}
          value={move}
          onChange={(chosen) => outbox.keep(updateCase, { ...form.entry.input, move: chosen })}
        />
      )}
      {!caseRecord && (
        <DateField
          {...form.field('dueDate')}
          label={createCase.labels.dueDate}
          optional
          shortcuts={dueShortcuts(today)}
          hint={form.values.dueDate && 'The owner gets a task for this day.'}
        />
      )}
      <ChoiceField {...field('status')} options={caseStatusOptions} />
      <SwitchField {...field('urgent')} hint="Flags the case in every list." />
      {closing && form.entry && <CloseCaseDialog caseRecord={caseRecord} onConfirm={close} onClose={() => setClosing(false)} />}
    </FormScreen>
  );
}
