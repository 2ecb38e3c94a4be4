import { useEffect, useState } from 'react';
import { forgetAwaitedCode, readAwaitedCode } from '../../services/session/awaitedCode';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';

export default function SignInScreen() {
  const [step, setStep] = useState({ email: '', sent: false });

  useEffect(() => {
    readAwaitedCode().then((email) => email && setStep({ email, sent: true }));
  }, []);

  function changeEmail() {
    forgetAwaitedCode();
    setStep({ ...step, sent: false });
  }

  if (step.sent) return <CodeStep email={step.email} firstWarning={step.warning} onChangeEmail={changeEmail} />;
  return <EmailStep email={step.email} onSent={(email, warning) => setStep({ email, warning, sent: true })} />;
}
