import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { mdiClockAlertOutline, mdiMapMarkerOutline } from '@mdi/js';
import { isOverdue } from '@teamcase/domain/dates';
import { isOpenTask } from '@teamcase/domain/tasks';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Checkbox from '../../components/Checkbox';
import { Inline, Stack } from '../../components/Layout';
import Spinner from '../../components/Spinner';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import UrgentBadge from '../../components/UrgentBadge';
import Icon from '../../icons/Icon';
import { radii, sizes } from '../../utils/theme';
import { caseStatusLook, isAtRest } from '../Cases/caseStatus';
import UnsentMark from '../Unsent/UnsentMark';
import DateBlock from './DateBlock';
import { taskStatusLook } from './taskStatus';

// The row's box tells the other two.
const BADGED_STATUSES = ['in_progress', 'cancelled'];

/**
 * `assignee` is a name to show. The box on the right ticks the task with `onTick`, or selects it with `onSelect`.
 * `marked` outlines the row, and `grouped` says that a heading above already tells whether it is overdue.
 */
function TaskRow({ task, assignee, today, marked, grouped, onPress, onTick, onSelect }) {
  const { title, status, dueDate, urgent, unsent, isNew } = task;
  const open = isOpenTask(task);
  const overdue = isOverdue(task, today);
  const adding = isNew && unsent === 'sending';
  const person = !!assignee && (
    <Text key="person" tone="muted" numberOfLines={1} style={styles.assignee}>
      {assignee}
    </Text>
  );
  const lastLine = [
    // Beside the name, a badge that leaves with a tick does not pull the next row up under the thumb.
    !task.case && person,
    unsent && unsent !== 'sending' && <UnsentMark key="unsent" state={unsent} />,
    overdue && !grouped && <Badge key="overdue" label="Overdue" icon={mdiClockAlertOutline} tone="danger" />,
    urgent && open && <UrgentBadge key="urgent" />,
    BADGED_STATUSES.includes(status) && <Badge key="status" {...taskStatusLook(status)} />,
    task.case && isAtRest(task.case) && <CaseBadge key="case" status={task.case.status} />,
  ].filter(Boolean);

  return (
    <Card selected={marked} style={styles.frame}>
      <Touchable heavy={!onSelect} aria-current={marked || undefined} disabled={adding} onPress={() => onPress(task)} style={styles.body}>
        <Stack grow gap={2}>
          <Text variant="large" bold={open} tone={open ? 'text' : 'muted'} numberOfLines={3} style={!open && styles.struck}>
            {title}
          </Text>
          {task.case && person}
          {task.case && (
            <Text tone="muted" numberOfLines={1}>
              <Text bold tone="muted">
                {task.case.refCode}
              </Text>{' '}
              {task.case.title}
            </Text>
          )}
          {!!task.case?.locationText && (
            <Inline gap={4}>
              <Icon path={mdiMapMarkerOutline} size={16} tone="muted" />
              <Text tone="muted" numberOfLines={1} style={{ flex: 1 }}>
                {task.case.locationText}
              </Text>
            </Inline>
          )}
          {lastLine.length > 0 && (
            <Inline wrap gap={6} style={task.case && styles.underCase}>
              {lastLine}
            </Inline>
          )}
        </Stack>
        <DateBlock date={dueDate} today={today} tone={overdue ? 'danger' : open ? 'primary' : 'muted'} />
      </Touchable>
      <Stack style={styles.box}>
        {adding && <Spinner label="Adding" />}
        {!isNew && <Box task={task} marked={marked} onTick={onTick} onSelect={onSelect} />}
      </Stack>
    </Card>
  );
}

function CaseBadge({ status }) {
  const { label, ...look } = caseStatusLook(status);
  return <Badge {...look} label={`Case ${label.toLowerCase()}`} />;
}

function Box({ task, marked, onTick, onSelect }) {
  if (onSelect) return <Checkbox square label={`Select ${task.title}`} checked={!!marked} onChange={() => onSelect(task)} />;
  const done = task.status === 'done';
  if (task.status === 'cancelled' || (!onTick && !done)) return null;
  return <Checkbox label={`Done: ${task.title}`} checked={done} disabled={!onTick} onChange={(checked) => onTick(task, checked)} />;
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  // Reversed, so that a screen reader says the title before the date.
  body: {
    flex: 1,
    flexDirection: 'row-reverse',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 12,
    paddingVertical: 10,
    paddingLeft: 10,
    paddingRight: sizes.touch + 10,
    minHeight: 68,
    borderRadius: radii.card - 2,
  },
  box: { position: 'absolute', right: 6, width: sizes.touch },
  struck: { textDecorationLine: 'line-through' },
  assignee: { flexShrink: 1 },
  underCase: { marginTop: 4 },
});

export default memo(TaskRow);
