import { profileSchema } from '@teamcase/domain/members';
import { useMember } from '../../queries/session';
import { useTeamActions } from '../../queries/team';
import { useGoBack } from '../../utils/useGoBack';
import NameField from '../Auth/NameField';
import FormScreen from '../Forms/FormScreen';
import { useForm } from '../Forms/useForm';

export default function ProfileScreen() {
  const me = useMember();
  const goBack = useGoBack();
  const { updateProfile } = useTeamActions();
  const form = useForm({
    schema: profileSchema,
    defaults: { displayName: '' },
    record: me,
    draft: { key: 'profile', label: 'Profile', route: { name: 'Profile' } },
    save: ({ values }) => updateProfile(values),
    onSaved: goBack,
  });
  return (
    <FormScreen form={form} title="Profile" subtitle={me.organisation.name} onBack={goBack}>
      <NameField onSubmitEditing={form.submit} {...form.field('displayName')} />
    </FormScreen>
  );
}
