import { useState } from 'react';
import { CASE_FIELD_LABELS as labels, createCaseSchema } from '@teamcase/domain/cases';
import { can } from '@teamcase/domain/permissions';
import ChoiceField from '../../components/ChoiceField';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SelectField from '../../components/SelectField';
import { QueryState } from '../../components/States';
import SwitchField from '../../components/SwitchField';
import TextField from '../../components/TextField';
import { useCase } from '../../queries/cases';
import { useCaseActions } from '../../queries/caseActions';
import { useMember } from '../../queries/session';
import { useGoBack } from '../../utils/useGoBack';
import { whyNot } from '../../utils/whyNot';
import TemplatePicker from '../Checklists/TemplatePicker';
import FormScreen from '../Forms/FormScreen';
import { useForm } from '../Forms/useForm';
import { useMemberOptions } from '../Forms/useMemberOptions';
import { caseStatusOptions, hasUnfinishedWork } from './caseStatus';
import CloseCaseDialog from './CloseCaseDialog';

const schema = createCaseSchema.omit({ id: true });

export default function CaseEditorScreen({ navigation, route }) {
  const caseId = route.params?.caseId;
  const query = useCase(caseId);
  const goBack = useGoBack();
  if (!caseId || query.data) return <CaseForm caseRecord={query.data} navigation={navigation} onBack={goBack} />;
  return (
    <Screen title="Edit case" onBack={goBack}>
      <QueryState query={query} />
    </Screen>
  );
}

function CaseForm({ caseRecord, navigation, onBack }) {
  const member = useMember();
  const cases = useCaseActions();
  const [closing, setClosing] = useState(false);
  const caseId = caseRecord?.id;
  const form = useForm({
    schema,
    record: caseRecord,
    defaults: {
      title: '',
      description: '',
      locationText: '',
      externalRef: '',
      ownerMemberId: member.id,
      status: 'open',
      urgent: false,
      templateId: null,
    },
    draft: {
      key: `case/${caseId ?? 'new'}`,
      label: caseRecord ? `Changes to ${caseRecord.refCode}` : 'New case',
      route: { name: 'CaseEditor', params: { caseId } },
    },
    save: ({ id, values, changes, version }) => (version === undefined ? cases.create(id, values) : cases.update({ id, version }, changes)),
    onSaved: (saved) => navigation.popTo('CaseDetail', { caseId: saved.id }, { merge: !!caseRecord }),
  });
  const owners = useMemberOptions(form.values.ownerMemberId);

  const refusal = caseRecord && whyNot(member, 'editCase', caseRecord);
  const readOnly = !!refusal;
  const ownerFixed = !!caseRecord && !can(member, 'changeCaseOwner', caseRecord);
  const field = (name) => ({ label: labels[name], disabled: readOnly, ...form.field(name) });
  const closesUnfinished = caseRecord && form.values.status === 'closed' && caseRecord.status !== 'closed' && hasUnfinishedWork(caseRecord);
  const submit = closesUnfinished ? () => setClosing(true) : form.submit;

  return (
    <FormScreen
      form={{ ...form, submit }}
      labels={labels}
      title={caseRecord ? `Edit ${caseRecord.refCode}` : 'New case'}
      onBack={onBack}
      readOnly={readOnly}>
      {readOnly && <Notice>You cannot make changes here. {refusal}</Notice>}
      <TextField {...field('title')} limit={120} wraps autoFocus={!caseRecord} placeholder="What is the job?" enterKeyHint="done" />
      {!caseRecord && <TemplatePicker value={form.values.templateId} onChange={(templateId) => form.setValue('templateId', templateId)} />}
      <TextField {...field('description')} limit={5000} optional multiline />
      <TextField {...field('locationText')} limit={200} optional />
      <TextField {...field('externalRef')} limit={200} optional autoCorrect={false} />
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
