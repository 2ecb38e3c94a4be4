import { useState } from 'react';
import { mdiLockOutline, mdiTrashCanOutline } from '@mdi/js';
import { can } from '@teamcase/domain/permissions';
import { STARTER_TEMPLATES } from '@teamcase/domain/starterTemplates';
import { EMPTY_TEMPLATE, TEMPLATE_FIELD_LABELS as labels, TEMPLATE_LIMITS } from '@teamcase/domain/templates';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Screen from '../../components/Screen';
import { EmptyState, QueryState } from '../../components/States';
import TextField from '../../components/TextField';
import { useMember } from '../../queries/session';
import { useTemplate } from '../../queries/templates';
import { useOutbox } from '../../queries/outbox';
import { createTemplate, deleteTemplate, updateTemplate } from '../../services/outbox/kinds/templates';
import { useGoBack } from '../../utils/useGoBack';
import FormScreen from '../Forms/FormScreen';
import { useForm } from '../Forms/useForm';
import ChecklistEditor from './ChecklistEditor';
import { errorUnder } from './listEdits';
import LinesField from './LinesField';
import TasksEditor from './TasksEditor';
import { describeField } from './templateText';

export default function TemplateEditorScreen({ navigation, route }) {
  const { templateId, starter } = route.params ?? {};
  const query = useTemplate(templateId);
  const mayManage = can(useMember(), 'manageTemplates');
  const goBack = useGoBack('Templates');
  if (mayManage && (!templateId || query.data)) {
    return (
      <TemplateForm
        key={templateId ?? starter}
        template={query.data}
        starter={starter}
        onBack={goBack}
        onDone={() => navigation.popTo('Templates')}
      />
    );
  }
  return (
    <Screen title="Template" onBack={goBack}>
      {mayManage ? <QueryState query={query} /> : <EmptyState icon={mdiLockOutline} title="Only admins can edit templates" />}
    </Screen>
  );
}

function TemplateForm({ template, starter, onBack, onDone }) {
  const outbox = useOutbox();
  const [deleting, setDeleting] = useState(false);
  const example = Object.hasOwn(STARTER_TEMPLATES, starter) ? STARTER_TEMPLATES[starter] : undefined;
  const form = useForm({
    write: template ? updateTemplate : createTemplate,
    input: template ? { subject: template.name } : { slot: starter ?? 'new', starter },
    record: template,
    defaults: { ...EMPTY_TEMPLATE, ...example },
    onSaved: onDone,
  });
  const field = (name) => ({ label: labels[name], ...form.field(name) });

  async function remove() {
    await outbox.run(deleteTemplate, { id: template.id, subject: template.name });
    form.abandon();
  }

  return (
    <FormScreen
      form={form}
      describe={describeField}
      title={template ? 'Edit template' : 'New template'}
      saveLabel={template ? 'Save' : 'Add template'}
      onBack={onBack}>
      <TextField {...field('name')} limit={TEMPLATE_LIMITS.name} autoFocus={!template && !example} placeholder="The kind of job" />
      <TextField {...field('description')} limit={TEMPLATE_LIMITS.description} optional multiline style={{ minHeight: 76 }} />
      <LinesField {...field('folders')} error={errorUnder(form.errors, 'folders')} optional hint="One to a line, such as Before and After." />
      <LinesField
        {...field('internalFolders')}
        error={errorUnder(form.errors, 'internalFolders')}
        optional
        style={{ minHeight: 76 }}
        hint="Clients do not get the files in these."
      />
      <TasksEditor form={form} />
      <ChecklistEditor form={form} />
      {template && <Button kind="dangerText" compact icon={mdiTrashCanOutline} label="Delete template" onPress={() => setDeleting(true)} />}
      {deleting && (
        <ConfirmDialog
          danger
          title={`Delete “${template.name}”?`}
          message="Cases that started from it keep their folders, tasks and checklist."
          confirmLabel="Delete template"
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormScreen>
  );
}
