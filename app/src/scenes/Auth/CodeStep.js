import { useState } from 'react';
import { verifyCodeSchema } from '@teamcase/domain/accounts';
import Button from '../../components/Button';
import { Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import { useToast } from '../../components/Toast';
import { requestCode, signIn } from '../../services/session/session';
import { useAccountForm } from './useAccountForm';
import Welcome from './Welcome';

export default function CodeStep({ email, firstWarning, onChangeEmail }) {
  const toast = useToast();
  const [warning, setWarning] = useState(firstWarning);
  const form = useAccountForm({ schema: verifyCodeSchema, initialValues: { email, code: '' }, onSubmit: signIn });
  const resend = () =>
    requestCode(email).then(
      (refusal) => {
        setWarning(refusal);
        if (!refusal) toast('A new code is on its way.');
      },
      (error) => toast(error.message)
    );
  return (
    <Welcome title="Check your e-mail" message={`We sent a 6-digit code to ${email}. Enter it here, or open the link in that e-mail.`}>
      {warning && <Notice tone="warning">{warning}</Notice>}
      <TextField label="Code" autoFocus inputMode="numeric" autoComplete="one-time-code" enterKeyHint="go" style={digits} {...form.field('code')} />
      {form.failure && <Notice tone="danger">{form.failure}</Notice>}
      <Stack gap={4}>
        <Button label="Sign in" loading={form.submitting} onPress={form.submit} style={{ marginBottom: 8 }} />
        <Button label="Send a new code" kind="text" compact onPress={resend} />
        <Button label="Use another e-mail" kind="text" compact onPress={onChangeEmail} />
      </Stack>
    </Welcome>
  );
}

const digits = { minHeight: 56, fontSize: 25, fontWeight: '700', letterSpacing: 6, textAlign: 'center' };
