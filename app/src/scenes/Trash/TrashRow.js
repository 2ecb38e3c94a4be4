import { mdiBriefcaseOutline, mdiCheckboxMarkedCircleOutline, mdiDotsVertical, mdiFileOutline, mdiNoteTextOutline } from '@mdi/js';
import { TRASH_TYPE_LABELS } from '@teamcase/domain/trash';
import Card from '../../components/Card';
import { Stack } from '../../components/Layout';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import { useMemberName } from '../../queries/members';
import { formatDate, formatDateTime } from '../../utils/format';

const ICONS = { case: mdiBriefcaseOutline, task: mdiCheckboxMarkedCircleOutline, media: mdiFileOutline, note: mdiNoteTextOutline };
const LONGEST_NAME = 60;

/** One short line, also for a note. */
export function nameOfEntry({ name }) {
  const letters = [...name.replace(/\s+/g, ' ')];
  return letters.length > LONGEST_NAME ? `${letters.slice(0, LONGEST_NAME).join('').trim()}…` : letters.join('');
}

export default function TrashRow({ entry, onPress }) {
  const nameOf = useMemberName();
  const { type, name, deletedBy, deletedAt, purgeAt, case: itsCase } = entry;
  return (
    <Card onPress={onPress} style={line}>
      <Icon path={ICONS[type] ?? mdiFileOutline} tone="primary" />
      <Stack grow gap={2}>
        <Text variant="large" bold numberOfLines={2}>
          {name}
        </Text>
        <Text tone="muted" numberOfLines={1}>
          {type === 'case' ? `Case ${itsCase.refCode}` : `${TRASH_TYPE_LABELS[type] ?? 'Item'} in ${itsCase.refCode} ${itsCase.title}`}
        </Text>
        <Text variant="caption" tone="muted">
          {`Deleted by ${nameOf(deletedBy)}, ${formatDateTime(deletedAt)}\nKept until ${formatDate(purgeAt)}`}
        </Text>
      </Stack>
      <Icon path={mdiDotsVertical} tone="muted" />
    </Card>
  );
}

const line = { flexDirection: 'row', alignItems: 'center', gap: 12 };
