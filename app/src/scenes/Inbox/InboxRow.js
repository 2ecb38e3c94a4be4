import {
  mdiAccountSwitchOutline,
  mdiAlarm,
  mdiAlertOutline,
  mdiAt,
  mdiBellOutline,
  mdiBriefcaseOutline,
  mdiCheckCircleOutline,
  mdiClipboardArrowRightOutline,
  mdiCommentTextOutline,
  mdiSwapHorizontal,
} from '@mdi/js';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import { formatDateTime } from '../../utils/format';

const ICONS = {
  work_handed_over: mdiAccountSwitchOutline,
  case_assigned: mdiBriefcaseOutline,
  task_assigned: mdiClipboardArrowRightOutline,
  mention: mdiAt,
  note_added: mdiCommentTextOutline,
  finding: mdiAlertOutline,
  case_status: mdiSwapHorizontal,
  task_done: mdiCheckCircleOutline,
  task_due: mdiAlarm,
  schedule_stuck: mdiAlertOutline,
};

export default function InboxRow({ notification, onOpen }) {
  const { type, title, body, quote, createdAt, readAt } = notification;
  return (
    <Card heavy style={row} onPress={onOpen}>
      <Icon path={ICONS[type] ?? mdiBellOutline} tone={readAt ? 'muted' : type === 'finding' ? 'danger' : 'primary'} />
      <Stack grow gap={2}>
        <Text variant="large" bold={!readAt} numberOfLines={3}>
          {title}
        </Text>
        {!!quote && <Text numberOfLines={3}>{quote}</Text>}
        <Text tone="muted">{body}</Text>
        <Inline spread style={{ minHeight: 24 }}>
          <Text variant="caption" tone="muted">
            {formatDateTime(createdAt)}
          </Text>
          {!readAt && <Badge label="New" tone="amber" />}
        </Inline>
      </Stack>
    </Card>
  );
}

const row = { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingBottom: 10 };
