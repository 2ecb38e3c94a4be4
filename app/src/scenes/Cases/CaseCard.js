import { memo } from 'react';
import { mdiAlertCircle, mdiClockAlertOutline, mdiMagnify } from '@mdi/js';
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
import { caseStatusLook, describeTasks, isLate } from './caseStatus';

export function FindingCount({ count }) {
  return count > 0 && <Badge label={formatCount(count, 'finding')} icon={mdiAlertCircle} tone="danger" />;
}

// The round button floats over the cards' right edge, so the chips keep to the left.
const CLEAR_OF_BUTTON = 52;

function CaseCard({ caseRecord, ownerName, today, showDue, selected, onOpen }) {
  const { id, refCode, title, locationText, status, urgent, cover, taskCount, openTaskCount, nextDueDate, updatedAt, matchedIn } = caseRecord;
  const overdue = isLate(caseRecord, today);
  const dueOn = showDue && nextDueDate && formatDate(nextDueDate);
  const due = overdue ? (
    <Badge label={dueOn ? `Overdue: ${dueOn}` : 'Overdue'} icon={mdiClockAlertOutline} tone="danger" />
  ) : (
    dueOn && <Badge label={`Due ${dueOn}`} />
  );
  return (
    <Card selected={selected} aria-current={selected || undefined} heavy onPress={() => onOpen(id)} style={{ gap: 6, paddingVertical: 10 }}>
      <Inline gap={6}>
        <Inline wrap grow gap={6}>
          <Text bold tone="primary">
            {refCode}
          </Text>
          <Badge {...caseStatusLook(status)} />
          {urgent && <UrgentBadge />}
        </Inline>
        <Text variant="caption" tone="muted" style={{ minWidth: CLEAR_OF_BUTTON, textAlign: 'right' }}>
          {formatAgo(updatedAt)}
        </Text>
      </Inline>
      <Inline gap={12}>
        <Stack grow gap={2}>
          <Text variant="large" bold numberOfLines={2}>
            {title}
          </Text>
          {!!(locationText || due || caseRecord.findingCount) && (
            <Inline wrap gap={6}>
              {due}
              <FindingCount count={caseRecord.findingCount} />
              {!!locationText && (
                <Text tone="muted" numberOfLines={1} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 100 }}>
                  {locationText}
                </Text>
              )}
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
