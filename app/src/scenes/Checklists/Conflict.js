import Button from '../../components/Button';
import { Inline, Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import { useOutbox } from '../../queries/outbox';
import { pick } from '../../services/outbox/edits';

/** The choice between my refused `entry` and a colleague's answer or remark, which `message` tells of. */
export default function Conflict({ saved, entry, message }) {
  const outbox = useOutbox();
  // Mine goes over what the person now sees, which may be newer than what refused it.
  const insist = () => outbox.reapply({ ...entry, refusal: { version: saved.version, theirs: pick(saved, Object.keys(entry.input.values)) } });
  return (
    <Stack>
      <Notice tone="danger">{message}</Notice>
      <Inline>
        <Button kind="secondary" compact label="Keep theirs" style={{ flex: 1 }} onPress={() => outbox.discard(entry)} />
        <Button compact label="Use mine" style={{ flex: 1 }} onPress={insist} />
      </Inline>
    </Stack>
  );
}
