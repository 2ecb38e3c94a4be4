import { useMutation } from '@tanstack/react-query';
import { formatSize } from '@teamcase/domain/fileSize';
import { canMoveMedia } from '@teamcase/domain/media';
import { can } from '@teamcase/domain/permissions';
import { Inline, Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import SelectField from '../../components/SelectField';
import Text from '../../components/Text';
import { useOnline } from '../../queries/connection';
import { useFolders } from '../../queries/media';
import { useMemberName } from '../../queries/members';
import { useOutbox } from '../../queries/outbox';
import { useMember } from '../../queries/session';
import { useCaseTasks } from '../../queries/tasks';
import { linkMedia, moveMedia } from '../../services/outbox/kinds/media';
import { formatMoment } from './describeMedia';
import FileMark from './FileMark';

/** What is known about an item, and where it belongs. A new folder or task is saved as soon as it is chosen. */
export default function MediaDetails({ caseRecord, item }) {
  const member = useMember();
  const online = useOnline();
  const nameOfMember = useMemberName();
  const { data: folders = [] } = useFolders(item.caseId);
  const { data: tasks = [] } = useCaseTasks(item.caseId);
  const outbox = useOutbox();
  const about = { id: item.id, caseId: item.caseId, refCode: caseRecord.refCode, subject: item.fileName };
  const moving = useMutation({ mutationFn: (folderId) => outbox.run(moveMedia, { ...about, mediaIds: [item.id], folderId }) });
  const linking = useMutation({ mutationFn: (taskId) => outbox.run(linkMedia, { ...about, values: { taskId } }) });
  const error = moving.error ?? linking.error;

  const links = [
    {
      label: 'Folder',
      value: moving.isPending ? moving.variables : item.folderId,
      options: [{ value: null, label: 'No folder' }, ...folders.map(({ id, name }) => ({ value: id, label: name }))],
      onChange: canMoveMedia(member, caseRecord, item) && moving.mutate,
    },
    {
      label: 'Task',
      value: linking.isPending ? linking.variables : item.taskId,
      options: [{ value: null, label: 'No task' }, ...tasks.filter(({ isNew }) => !isNew).map(({ id, title }) => ({ value: id, label: title }))],
      onChange: can(member, 'editMedia', caseRecord, item) && linking.mutate,
    },
  ];
  const isEditable = ({ onChange, options }) => online && !item.upload && !item.gone && onChange && options.length > 1;
  const chosenLabel = ({ value, options }) => value && options.find((option) => option.value === value)?.label;

  const facts = [
    ['Caption', item.caption],
    ['Name', item.fileName],
    ['Size', formatSize(item.sizeBytes) + (item.kind === 'image' && item.width ? ` · ${item.width} × ${item.height}` : '')],
    ['Taken', item.kind !== 'document' && formatMoment(item.capturedAt)],
    ['Uploaded', item.uploadedAt ? formatMoment(item.uploadedAt) : 'Not yet'],
    ['By', nameOfMember(item.uploadedBy ?? member.id)],
    ...links.filter((link) => !isEditable(link)).map((link) => [link.label, chosenLabel(link)]),
  ].filter(([, value]) => value);

  return (
    <Stack gap={16}>
      <Stack role="list" gap={8}>
        {facts.map(([label, value]) => (
          <Inline key={label} role="listitem" style={{ alignItems: 'flex-start' }}>
            <Text tone="muted" style={{ minWidth: 76 }}>
              {label}
            </Text>
            <Text selectable style={{ flex: 1 }}>
              {value}
            </Text>
          </Inline>
        ))}
      </Stack>
      {links.filter(isEditable).map((link) => (
        <SelectField key={link.label} {...link} placeholder={link.options[0].label} />
      ))}
      {!item.gone && <FileMark caseRecord={caseRecord} item={item} />}
      {error && <Notice tone="danger">{error.message}</Notice>}
    </Stack>
  );
}
