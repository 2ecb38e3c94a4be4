import { useWindowDimensions } from 'react-native';
import { mdiChartBar, mdiRepeat } from '@mdi/js';
import { plainDate } from '@teamcase/domain/fields';
import Button from '../../components/Button';
import { Inline, Stack } from '../../components/Layout';
import { useDesk } from '../../navigation/useDesk';
import { useSchedules } from '../../queries/schedules';
import { useQuickParams } from '../../utils/useQuickParams';
import { useToday } from '../../utils/useToday';
import Workload from '../Tasks/Workload';
import DayList from './DayList';
import DayStrip from './DayStrip';
import DeskPlanner from './DeskPlanner';
import PartialWeekNote from './PartialWeekNote';
import { useWeek } from './useWeek';
import WeekSwitch from './WeekSwitch';

// Below it, a day is too narrow for a task's title.
const GRID_FROM = 1100;

const dateIn = (param) => plainDate('Date').safeParse(param).data;

/** The pages that My Tasks → Team leads to, as `{ label, icon, onPress }`. A team without schedules is not shown their list. */
function useTeamPages(navigation) {
  const hasSchedules = useSchedules().data?.length > 0;
  return [
    { label: 'Overview', icon: mdiChartBar, onPress: () => navigation.navigate('Overview') },
    hasSchedules && { label: 'Repeating work', icon: mdiRepeat, onPress: () => navigation.navigate('Schedules') },
  ].filter(Boolean);
}

/** The planner on a desk. On a phone, the workload under a strip of days. The route's `week` and `day` keep the place. */
export default function TeamView({ navigation, params: routeParams }) {
  const [params, setParams] = useQuickParams(navigation, routeParams);
  const today = useToday();
  const pages = useTeamPages(navigation);
  const day = dateIn(params.day);
  const date = day ?? dateIn(params.week) ?? today;
  const { width } = useWindowDimensions();
  if (!useDesk() || width < GRID_FROM)
    return <PhonePlanner navigation={navigation} date={date} day={day} today={today} pages={pages} setParams={setParams} />;

  const list = (label, only) => ({ label, onPress: () => navigation.navigate('TeamTasks', { assignee: 'any', only }) });
  const links = [list('All open tasks'), list('Urgent', 'urgent'), ...pages];
  return <DeskPlanner date={date} links={links} onChangeDate={(week) => setParams({ week, day: undefined })} />;
}

function PhonePlanner({ navigation, date, day, today, pages, setParams }) {
  const week = useWeek(date);
  const { days, rows, isPartial } = week;
  const strip = (
    <Stack gap={2} style={{ marginTop: -10 }}>
      <WeekSwitch days={days} today={today} onChange={(monday) => setParams({ week: monday, day: day && (monday ?? today) })} />
      <DayStrip days={days} rows={rows} today={today} chosen={day} onChoose={(chosen) => setParams({ week: days[0], day: chosen })} />
      {isPartial && <PartialWeekNote />}
    </Stack>
  );
  if (day) return <DayList week={week} day={day} today={today} header={strip} />;
  const links = (
    <Inline wrap>
      {pages.map((page) => (
        <Button key={page.label} kind="secondary" compact style={{ flexGrow: 1 }} {...page} />
      ))}
    </Inline>
  );
  return <Workload navigation={navigation} above={strip} links={links} />;
}
