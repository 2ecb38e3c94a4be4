import { INVITE_LIFETIME_DAYS } from '@teamcase/domain/members';
import { actionToManage, can } from '@teamcase/domain/permissions';
import ChoiceField from '../../components/ChoiceField';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import { useToast } from '../../components/Toast';
import { useMember } from '../../queries/session';
import { invite } from '../../services/outbox/kinds/team';
import { useGoBack } from '../../utils/useGoBack';
import FormScreen from '../Forms/FormScreen';
import { useForm } from '../Forms/useForm';
import { ROLE_HINTS, ROLE_OPTIONS } from './roles';

export default function InviteScreen() {
  const me = useMember();
  const toast = useToast();
  const goBack = useGoBack();
  const roles = ROLE_OPTIONS.filter(({ value }) => can(me, actionToManage(value)));
  const form = useForm({
    write: invite,
    input: { slot: 'new' },
    defaults: { email: '', role: 'user' },
    readOnly: roles.length === 0,
    onSaved({ email }) {
      toast(`Invited ${email}`);
      goBack();
    },
  });

  return (
    <FormScreen form={form} title="Invite someone" saveLabel="Send invite" onBack={goBack}>
      {roles.length === 0 ? (
        <Notice>Only admins and the owner can invite people.</Notice>
      ) : (
        <>
          <TextField
            label="E-mail"
            hint={`They get a mail, and have ${INVITE_LIFETIME_DAYS} days to sign in with this address and accept.`}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            onSubmitEditing={form.submit}
            {...form.field('email')}
          />
          <ChoiceField label="Role" options={roles} hint={ROLE_HINTS[form.values.role]} {...form.field('role')} />
        </>
      )}
    </FormScreen>
  );
}
