import { memo } from 'react';
import { mdiClockAlertOutline, mdiMagnify } from '@mdi/js';
import { isArchived } from '@teamcase/domain/cases';
import { hasOverdueTask } from '@teamcase/domain/dates';
import { MATCH_LABELS } from '@teamcase/domain/search';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import UrgentBadge from '../../components/UrgentBadge';
import Icon from '../../icons/Icon';
import { formatAgo, formatCount, formatDate } from '../../utils/format';
import CaseCover from '../Media/CaseCover';
import { caseStatusLook } from './caseStatus';

function describeTasks({ taskCount, openTaskCount }) {
  if (openTaskCount > 0) return formatCount(openTaskCount, 'open task');
  return taskCount > 0 ? 'All tasks done' : 'No tasks';
}

function CaseCard({ caseRecord, ownerName, today, showDue, selected, onOpen }) {
  const { id, refCode, title, locationText, status, urgent, cover, taskCount, openTaskCount, nextDueDate, updatedAt, matchedIn } = caseRecord;
  const overdue = !isArchived(caseRecord) && hasOverdueTask(caseRecord, today);
  const dueOn = showDue && nextDueDate && formatDate(nextDueDate);
  const due = overdue ? (
    <Badge label={dueOn ? `Overdue: ${dueOn}` : 'Overdue'} icon={mdiClockAlertOutline} tone="danger" />
  ) : (
    dueOn && <Badge label={`Due ${dueOn}`} />
  );
  return (
    <Card selected={selected} aria-current={selected || undefined} heavy onPress={() => onOpen(id)} style={{ gap: 6, paddingVertical: 10 }}>
      <Inline wrap gap={6}>
        <Text bold tone="primary">
          {refCode}
        </Text>
        <Text variant="caption" tone="muted" style={{ flexGrow: 1 }}>
          {formatAgo(updatedAt)}
        </Text>
        {urgent && <UrgentBadge />}
        <Badge {...caseStatusLook(status)} />
      </Inline>
      <Inline gap={12}>
        <Stack grow gap={2}>
          <Text variant="large" bold numberOfLines={2}>
            {title}
          </Text>
          {!!(locationText || due) && (
            <Inline spread>
              {!!locationText && (
                <Text tone="muted" numberOfLines={1} style={{ flexShrink: 1 }}>
                  {locationText}
                </Text>
              )}
              {due}
            </Inline>
          )}
        </Stack>
        {cover && <CaseCover cover={cover} size={60} />}
      </Inline>
      <Inline>
        <Avatar name={ownerName} size={24} />
        <Text numberOfLines={1} style={{ flex: 1 }}>
          {ownerName}
        </Text>
        <Text tone="muted">{describeTasks(caseRecord)}</Text>
        {taskCount > 0 && <ProgressBar value={1 - openTaskCount / taskCount} style={{ width: 44 }} />}
      </Inline>
      {matchedIn?.length > 0 && (
        <Inline gap={6}>
          <Icon path={mdiMagnify} size={16} tone="muted" />
          <Text variant="caption" tone="muted" style={{ flex: 1 }}>
            Found in {matchedIn.map((source) => MATCH_LABELS[source]).join(', ')}
          </Text>
        </Inline>
      )}
    </Card>
  );
}

export default memo(CaseCard);
