import { useMember } from '../../queries/session';
import { updateProfile } from '../../services/outbox/kinds/team';
import { useGoBack } from '../../utils/useGoBack';
import NameField from '../Auth/NameField';
import FormScreen from '../Forms/FormScreen';
import { useForm } from '../Forms/useForm';

export default function ProfileScreen() {
  const me = useMember();
  const goBack = useGoBack();
  const form = useForm({
    write: updateProfile,
    defaults: { displayName: '' },
    record: me,
    onSaved: goBack,
  });
  return (
    <FormScreen form={form} title="Profile" subtitle={me.organisation.name} onBack={goBack}>
      <NameField onSubmitEditing={form.submit} {...form.field('displayName')} />
    </FormScreen>
  );
}
