import { useState } from 'react';
import Button from './Button';
import Notice from './Notice';
import Sheet from './Sheet';
import Text from './Text';

/** Cannot be cancelled while `onConfirm` runs, since that would go on. Shows its error if it rejects, and otherwise closes. */
export default function ConfirmDialog({ message, confirmLabel, cancelLabel = 'Cancel', danger, disabled, onConfirm, onClose, children, ...sheet }) {
  const [attempt, setAttempt] = useState({});
  const close = () => {
    setAttempt({});
    onClose();
  };
  const confirm = async () => {
    setAttempt({ running: true });
    try {
      await onConfirm();
      close();
    } catch (error) {
      setAttempt({ error });
    }
  };
  const footer = (
    <>
      {attempt.error && <Notice tone="danger">{attempt.error.message}</Notice>}
      <Button label={confirmLabel} kind={danger ? 'danger' : 'primary'} disabled={disabled} loading={attempt.running} onPress={confirm} />
      <Button label={cancelLabel} kind="text" disabled={attempt.running} onPress={close} />
    </>
  );
  return (
    <Sheet {...sheet} busy={attempt.running} onClose={close} footer={footer}>
      {!!message && <Text variant="large">{message}</Text>}
      {children}
    </Sheet>
  );
}
