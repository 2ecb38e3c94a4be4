import { memo, useDeferredValue, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import useLatestCallback from 'use-latest-callback';
import { shiftDate } from '@teamcase/domain/recurrence';
import Button from '../../components/Button';
import { Inline, Stack } from '../../components/Layout';
import { QueryState } from '../../components/States';
import Text from '../../components/Text';
import { useOpenTasks } from '../../queries/tasks';
import { formatCount } from '../../utils/format';
import { sizes } from '../../utils/theme';
import { useToday } from '../../utils/useToday';
import { countOn } from './arrangeWeek';
import Backlog, { BACKLOGS } from './Backlog';
import Curtain from './Curtain';
import { dayOfMonth, weekdayOf } from './dayText';
import DragLayer from './DragLayer';
import PartialWeekNote from './PartialWeekNote';
import People from './People';
import { NAME_WIDTH } from './PersonWeek';
import { useDragging } from './useDragging';
import { useLoads } from './useLoads';
import { Planning, usePlanning } from './usePlanning';
import { useWeek } from './useWeek';
import WeekSwitch from './WeekSwitch';

const NUDGES = { ArrowLeft: { days: -1 }, ArrowRight: { days: 1 }, ArrowUp: { people: -1 }, ArrowDown: { people: 1 } };

/** People by days, for the week that holds `date`. `links` are `{ label, onPress }`. */
export default function DeskPlanner({ date, links, onChangeDate }) {
  const today = useToday();
  const [kind, setKind] = useState('unassigned');
  const backlog = useOpenTasks(BACKLOGS[kind].filters(today));
  const { loadOf, totals } = useLoads(today);
  const { query, days, tasks, rows, isPartial } = useWeek(date, backlog.data);
  const { actions, sheets } = usePlanning(days);
  const changingWeek = useDeferredValue(days, null) !== days;
  const firstShown = useRef(0);
  const [movedId, setMovedId] = useState(null);

  function move(task, place) {
    setMovedId(task.id);
    actions.move(task, place);
  }
  const dragging = useDragging(move);

  // Shift and an arrow move the focused task by a day or a person, and the focus goes with it.
  const [focusing] = useState({ taskId: null });
  const nudge = useLatestCallback((task, event) => {
    if (!event.shiftKey || !NUDGES[event.key]) return;
    event.preventDefault();
    const { days: later = 0, people = 0 } = NUDGES[event.key];
    const row = rows[rows.findIndex(({ memberId }) => memberId === task.assigneeMemberId) + people];
    if (!row || changingWeek) return;
    const dueDate = days.includes(task.dueDate) ? shiftDate(task.dueDate, later) : days.find((day) => day >= today) || days[0];
    focusing.taskId = task.id;
    move(task, { assigneeMemberId: row.memberId, dueDate });
    if (!days.includes(dueDate)) onChangeDate(dueDate);
  });
  const planning = useMemo(() => ({ ...actions, dragging, focusing, nudge }), [actions, dragging, focusing, nudge]);

  return (
    <Planning value={planning}>
      <View {...dragging.boardProps} style={styles.board}>
        <Stack grow gap={0} style={styles.week}>
          <Bar days={days} today={today} links={links} onChangeDate={onChangeDate} />
          {isPartial && <PartialWeekNote />}
          <DayHeadings days={days} rows={rows} today={today} />
          <Curtain closed={changingWeek}>
            <QueryState query={query}>
              {/* A list that had measured an empty week's rows would draw far too many of a full one. */}
              <People key={days[0]} rows={rows} today={today} movedId={movedId} loadOf={loadOf} firstShown={firstShown} />
            </QueryState>
          </Curtain>
        </Stack>
        <Backlog kind={kind} totals={totals} query={backlog} tasks={tasks} today={today} onChoose={setKind} />
        <DragLayer dragging={dragging} />
      </View>
      {sheets}
    </Planning>
  );
}

const Bar = memo(function Bar({ days, today, links, onChangeDate }) {
  return (
    <Inline wrap spread style={styles.bar}>
      <WeekSwitch days={days} today={today} onChange={onChangeDate} />
      <Inline gap={0}>
        {links.map(({ label, onPress }) => (
          <Button key={label} kind="text" compact label={label} onPress={onPress} />
        ))}
      </Inline>
    </Inline>
  );
});

const Heading = memo(function Heading({ day, count, isToday }) {
  return (
    <View style={styles.heading}>
      <Text bold tone={isToday ? 'primary' : 'text'} numberOfLines={1}>
        {`${weekdayOf(day)} ${dayOfMonth(day)}`}
      </Text>
      <Text variant="caption" tone={isToday ? 'primary' : 'muted'} numberOfLines={1}>
        {(isToday ? 'Today · ' : '') + formatCount(count, 'task')}
      </Text>
    </View>
  );
});

function DayHeadings({ days, rows, today }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.headings, { borderColor: colors.outline }]}>
      {days.map((day, index) => (
        <Heading key={day} day={day} count={countOn(rows, index)} isToday={day === today} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, flexDirection: 'row' },
  week: { paddingLeft: sizes.gutter },
  bar: { paddingTop: 8, rowGap: 0 },
  headings: { flexDirection: 'row', paddingLeft: NAME_WIDTH, paddingVertical: 6, borderBottomWidth: 1 },
  heading: { flex: 1, minWidth: 0, paddingLeft: 13 },
});
