import { blankForm } from '@teamcase/domain/recordFields';
import { useState } from 'react';
import { CASE_FIELDS } from '@teamcase/domain/cases';
import { can } from '@teamcase/domain/permissions';
import ChoiceField from '../../components/ChoiceField';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SelectField from '../../components/SelectField';
import { QueryState } from '../../components/States';
import SwitchField from '../../components/SwitchField';
import TextField from '../../components/TextField';
import { useCase } from '../../queries/cases';
import { useMember } from '../../queries/session';
import { createCase, updateCase } from '../../services/outbox/kinds/cases';
import { useGoBack } from '../../utils/useGoBack';
import { whyNot } from '../../utils/whyNot';
import TemplatePicker from '../Checklists/TemplatePicker';
import FormScreen from '../Forms/FormScreen';
import { useDraftAddress } from '../Forms/useDraftAddress';
import { useForm } from '../Forms/useForm';
import { useMemberOptions } from '../Forms/useMemberOptions';
import { caseStatusOptions, hasUnfinishedWork } from './caseStatus';
import CloseCaseDialog from './CloseCaseDialog';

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
  const [closing, setClosing] = useState(false);
  const about = caseRecord && { caseId: caseRecord.id, refCode: caseRecord.refCode };
  const refusal = gone ? 'This case has been deleted.' : caseRecord && whyNot(member, 'editCase', caseRecord);
  const readOnly = !!refusal;
  const form = useForm({
    write: caseRecord ? updateCase : createCase,
    input: about,
    draftId,
    readOnly,
    record: caseRecord,
    defaults: { ...blankForm(CASE_FIELDS), ownerMemberId: member.id, templateId: null },
    onSaved: (saved) => navigation.popTo('CaseDetail', { caseId: saved.id }, { merge: !!caseRecord }),
  });
  useDraftAddress(form);
  const owners = useMemberOptions(form.values.ownerMemberId);

  const ownerFixed = !!caseRecord && !can(member, 'changeCaseOwner', caseRecord);
  const field = (name) => ({ label: CASE_FIELDS[name].label, limit: CASE_FIELDS[name].limit, disabled: readOnly, ...form.field(name) });
  const closesUnfinished = caseRecord && form.values.status === 'closed' && caseRecord.status !== 'closed' && hasUnfinishedWork(caseRecord);
  const submit = closesUnfinished ? () => setClosing(true) : form.submit;

  return (
    <FormScreen
      form={{ ...form, submit }}
      title={caseRecord ? `Edit ${caseRecord.refCode}` : 'New case'}
      onBack={onBack}
      noteOn={!gone && caseRecord && can(member, 'addToCase', caseRecord) && about}
      notice={readOnly && <Notice>You cannot make changes here. {refusal}</Notice>}>
      <TextField {...field('title')} wraps autoFocus={!caseRecord} placeholder="What is the job?" enterKeyHint="done" />
      {!caseRecord && <TemplatePicker value={form.values.templateId} onChange={(templateId) => form.setValue('templateId', templateId)} />}
      <TextField {...field('description')} optional multiline />
      <TextField {...field('locationText')} optional />
      <TextField {...field('externalRef')} optional autoCorrect={false} />
      <SelectField
        {...field('ownerMemberId')}
        options={owners}
        disabled={ownerFixed}
        hint={ownerFixed && !readOnly && "Only the case's owner and admins can hand it over."}
      />
      <ChoiceField {...field('status')} options={caseStatusOptions} />
      <SwitchField {...field('urgent')} hint="Flags the case in every list." />
      {closing && <CloseCaseDialog caseRecord={caseRecord} onConfirm={() => void form.submit()} onClose={() => setClosing(false)} />}
    </FormScreen>
  );
}
