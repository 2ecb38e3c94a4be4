import { useMemo } from 'react';
import { mdiPlus, mdiRepeat } from '@mdi/js';
import { useTheme } from 'styled-components/native';
import Avatar from '../../components/Avatar';
import IconButton from '../../components/IconButton';
import { Inline } from '../../components/Layout';
import List from '../../components/List';
import Row from '../../components/Row';
import { QueryState } from '../../components/States';
import Text from '../../components/Text';
import { formatCount } from '../../utils/format';
import TaskRow from '../Tasks/TaskRow';
import { formatDay } from './dayText';
import { usePlanning } from './usePlanning';

const isEmpty = ({ tasks, coming }) => tasks.length + coming.length === 0;
const rowType = (row) => (row.cell ? 'person' : row.scheduleId ? 'coming' : 'task');

/** One day on a phone: each person with their tasks. Those who are free are listed too, since they are who work can go to. */
export default function DayList({ week: { query, days, rows }, day, today, header }) {
  const { actions, sheets } = usePlanning(days);
  const { colors } = useTheme();
  const items = useMemo(
    () =>
      rows.flatMap(({ cells, ...person }) => {
        const cell = cells[days.indexOf(day)];
        return person.memberId || !isEmpty(cell) ? [{ ...person, cell }, ...cell.tasks, ...cell.coming] : [];
      }),
    [rows, days, day]
  );
  const free = items.filter(({ cell }) => cell && isEmpty(cell)).map(({ name }) => name);
  const summary = (
    <>
      {header}
      {!!query.data && (
        <Text tone="muted" numberOfLines={2}>
          {free.length > 0 ? `Free on ${formatDay(day)}: ${free.join(', ')}` : `Everyone has work on ${formatDay(day)}.`}
        </Text>
      )}
    </>
  );
  const faint = { backgroundColor: 'transparent', borderColor: colors.outline, borderWidth: 1, borderStyle: 'dashed' };
  function renderItem({ item }) {
    if (item.cell) return <Person {...item} onAdd={actions.add} />;
    if (!item.scheduleId) return <TaskRow task={item} today={today} onPress={actions.choose} />;
    return (
      <Row icon={mdiRepeat} tone="muted" title={item.title} subtitle="Not created yet" style={faint} onPress={() => actions.showSchedule(item)} />
    );
  }
  return (
    <>
      <List data={query.data && items} header={summary} empty={<QueryState query={query} />} getItemType={rowType} renderItem={renderItem} />
      {sheets}
    </>
  );
}

function Person({ memberId, name, cell, onAdd }) {
  const { dueDate, tasks } = cell;
  const isFree = isEmpty(cell);
  return (
    <Inline gap={10} style={{ marginRight: -8, marginBottom: -6 }}>
      <Avatar name={memberId && name} size={32} />
      <Text role="heading" aria-level={3} variant="large" bold numberOfLines={1} style={{ flex: 1 }}>
        {name}
      </Text>
      <Text tone={isFree ? 'primary' : 'muted'} bold={isFree}>
        {isFree ? 'Free' : tasks.length > 0 && formatCount(tasks.length, 'task')}
      </Text>
      <IconButton
        icon={mdiPlus}
        tone="primary"
        label={`Add a task for ${name}, ${formatDay(dueDate)}`}
        onPress={() => onAdd({ assigneeMemberId: memberId, dueDate })}
      />
    </Inline>
  );
}
