import { useState } from 'react';
import { reopenSchema, SIGNATURE_LIMITS } from '@teamcase/domain/signatures';
import ConfirmDialog from '../../components/ConfirmDialog';
import TextField from '../../components/TextField';
import { useOnline } from '../../queries/connection';
import { useOutbox } from '../../queries/outbox';
import { reopenSignOff } from '../../services/outbox/kinds/signatures';

export default function ReopenDialog({ caseRecord, signatureId, onClose }) {
  const outbox = useOutbox();
  const online = useOnline();
  const [reason, setReason] = useState('');
  // The same signature must be named if the person tries again after a lost reply.
  const [id] = useState(signatureId);
  const { data: values, error } = reopenSchema.safeParse({ reason });
  return (
    <ConfirmDialog
      danger
      title="Reopen the sign-off?"
      message="What was signed can then be changed again. Every signature is voided, and stays on record with your reason."
      confirmLabel={online ? 'Void the signatures' : 'Reopening needs a connection'}
      disabled={!online || !values}
      onConfirm={() => outbox.run(reopenSignOff, { id, caseId: caseRecord.id, refCode: caseRecord.refCode, values })}
      onClose={onClose}>
      <TextField
        label="Reason"
        wraps
        autoFocus
        limit={SIGNATURE_LIMITS.reason}
        value={reason}
        error={reason.trim() && error?.issues[0].message}
        onChange={setReason}
      />
    </ConfirmDialog>
  );
}
