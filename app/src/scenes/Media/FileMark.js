import { useMutation } from '@tanstack/react-query';
import { canMoveMedia } from '@teamcase/domain/media';
import { useOnline } from '../../queries/connection';
import { useMember } from '../../queries/session';
import { useUploadQueue } from '../../queries/uploads';
import InternalSwitch from '../Sharing/InternalSwitch';
import { useMarks } from '../Sharing/useMarks';

/** A queued file's mark travels with it, so that a client never gets the file in between. */
export default function FileMark({ caseRecord, item }) {
  const online = useOnline();
  const queue = useUploadQueue();
  const marks = useMarks(caseRecord);
  const mayMark = canMoveMedia(useMember(), caseRecord, item) || !!item.upload;
  const change = useMutation({ mutationFn: (internal) => (item.upload ? queue.edit(item.upload, { internal }) : marks.file(item, internal)) });
  if (!mayMark) return null;
  const needsConnection = !online && !item.upload;
  return (
    <InternalSwitch
      caseRecord={caseRecord}
      record={item}
      value={change.isPending ? change.variables : item.internal}
      error={change.error?.message}
      hint={needsConnection ? 'Changing this needs a connection.' : undefined}
      disabled={needsConnection || change.isPending}
      onChange={change.mutate}
    />
  );
}
