import { describeValue } from '@teamcase/domain/activity';
import ConflictDialog from '../../components/ConflictDialog';
import Notice from '../../components/Notice';
import { useMemberName } from '../../queries/members';
import { NOT_KNOWN } from '../../services/outbox/outbox';

/** Why a save failed, or the prompt for its conflict. `describe(name, value)` may put a value in words. */
export default function FormFeedback({ form, describe }) {
  const nameOf = useMemberName();
  if (form.failure) return <Notice tone="danger">{form.failure}</Notice>;
  if (form.unconfirmed) return <Notice tone="warning">{NOT_KNOWN}</Notice>;
  if (!form.conflict) return null;

  const inWords = (name, value) => describe?.(name, value) ?? describeValue(name, value, nameOf);
  const fields = form.conflict.fields.map(({ name, newer, mine, changedByMe }) => ({
    name,
    changedByMe,
    label: form.write.labels[name] ?? name,
    newer: inWords(name, newer),
    mine: inWords(name, mine),
  }));
  return <ConflictDialog fields={fields} onReapply={form.conflict.reapply} onClose={form.conflict.dismiss} />;
}
