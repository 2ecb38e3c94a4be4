import { requestCodeSchema } from '@teamcase/domain/accounts';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import { canChangeServer } from '../../platform/server';
import { useSession } from '../../queries/session';
import { rememberAddress } from '../../services/device/links';
import { requestCode } from '../../services/session/session';
import ServerSetting from './ServerSetting';
import { useAccountForm } from './useAccountForm';
import Welcome from './Welcome';

export default function EmailStep({ email, onSent }) {
  const { notice } = useSession();
  const form = useAccountForm({
    schema: requestCodeSchema,
    initialValues: { email },
    async onSubmit(values) {
      await Promise.all([requestCode(values.email), rememberAddress()]);
      onSent(values.email);
    },
  });
  return (
    <Welcome title="Sign in" message="We e-mail you a one-time code, so there is no password. If you are new, this also creates your account.">
      {notice && <Notice tone="warning">{notice}</Notice>}
      <TextField
        label="E-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        {...form.field('email')}
      />
      {form.failure && <Notice tone="danger">{form.failure}</Notice>}
      <Button label="Send code" loading={form.submitting} onPress={form.submit} />
      {canChangeServer && <ServerSetting />}
    </Welcome>
  );
}
