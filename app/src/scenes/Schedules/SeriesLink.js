import { useNavigation } from '@react-navigation/native';
import { mdiRepeat } from '@mdi/js';
import { SCHEDULE_STATE_LABELS } from '@teamcase/domain/schedules';
import Row from '../../components/Row';
import { useSchedule } from '../../queries/schedules';
import { formatDate } from '../../utils/format';
import { rhythmText } from './scheduleText';

/** Leads from a case to its series. */
export default function SeriesLink({ caseRecord: { scheduleId, occurrenceDate } }) {
  const navigation = useNavigation();
  const { data: schedule } = useSchedule(scheduleId);
  const next = schedule && (schedule.nextDate ? `Next on ${formatDate(schedule.nextDate)}` : SCHEDULE_STATE_LABELS[schedule.state]);
  return (
    <Row
      icon={mdiRepeat}
      title={schedule ? rhythmText(schedule) : 'Repeating work'}
      subtitle={[occurrenceDate && `This one is for ${formatDate(occurrenceDate)}`, next].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Schedule', { scheduleId })}
    />
  );
}
