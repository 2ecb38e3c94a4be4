import { mdiCalendarOutline, mdiRepeat } from '@mdi/js';
import { datesOf, laterDate, shiftDate } from '@teamcase/domain/recurrence';
import { SCHEDULE_FIELDS, scheduleErrors, UNIT_LABELS } from '@teamcase/domain/schedules';
import DateField from '../../components/DateField';
import { Inline, Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SelectField from '../../components/SelectField';
import { QueryState } from '../../components/States';
import TextField from '../../components/TextField';
import { useCase } from '../../queries/cases';
import { useSchedule } from '../../queries/schedules';
import { useMember } from '../../queries/session';
import { createSchedule, updateSchedule } from '../../services/outbox/kinds/schedules';
import { formatDate } from '../../utils/format';
import { useGoBack } from '../../utils/useGoBack';
import { useToday } from '../../utils/useToday';
import { whyNot } from '../../utils/whyNot';
import FormScreen from '../Forms/FormScreen';
import { useForm } from '../Forms/useForm';
import { useMemberOptions } from '../Forms/useMemberOptions';

const UNITS = Object.entries(UNIT_LABELS).map(([value, label]) => ({ value, label }));
const DATES_SHOWN = 4;

/** Edits the schedule `scheduleId`, or makes one from the case `caseId`. */
export default function ScheduleEditorScreen({ navigation, route }) {
  const { scheduleId, caseId } = route.params ?? {};
  const [ofSchedule, ofCase] = [useSchedule(scheduleId), useCase(caseId)];
  const query = scheduleId ? ofSchedule : ofCase;
  const screen = { title: scheduleId ? 'Edit schedule' : 'Repeat', onBack: useGoBack('Schedules') };
  if (query.data) return <ScheduleForm schedule={ofSchedule.data} source={ofCase.data} navigation={navigation} {...screen} />;
  return (
    <Screen {...screen}>
      <QueryState query={query} />
    </Screen>
  );
}

function refusalOf(member, schedule, source) {
  if (!schedule) return whyNot(member, 'repeatCase', source);
  return schedule.state === 'ended' ? scheduleErrors.scheduleEnded().message : whyNot(member, 'editSchedule', schedule);
}

function ScheduleForm({ schedule, source, navigation, ...screen }) {
  const member = useMember();
  const today = useToday();
  const refusal = refusalOf(member, schedule, source);
  const { title, ownerMemberId } = schedule ?? source;
  const form = useForm({
    write: schedule ? updateSchedule : createSchedule,
    input: schedule ? { subject: title } : { slot: source.id, caseId: source.id, refCode: source.refCode },
    readOnly: !!refusal,
    record: schedule,
    defaults: { title, ownerMemberId, every: 1, unit: 'month', firstDate: null, untilDate: null, leadDays: 7 },
    onSaved: ({ id }) => (schedule ? navigation.popTo : navigation.replace)('Schedule', { scheduleId: id }),
  });
  const owners = useMemberOptions(form.values.ownerMemberId);
  const field = (name) => ({ label: SCHEDULE_FIELDS[name].label, disabled: !!refusal, ...form.field(name) });
  const numberField = (name) => ({ ...field(name), value: String(form.values[name]), inputMode: 'numeric', selectTextOnFocus: true });

  const { data: rhythm } = form.write.schema.omit({ title: true }).safeParse(form.values);
  const from = schedule?.lastDate ? laterDate(today, shiftDate(schedule.lastDate, 1)) : today;
  const dates = rhythm ? datesOf(rhythm, { from, most: DATES_SHOWN + 1 }) : [];
  const afterOneTurn = form.write.schema.pick({ every: true, unit: true }).safeParse(form.values).data;
  const shortcuts = afterOneTurn && firstDateShortcuts(afterOneTurn, source?.nextDueDate, today);

  const notice = refusal ? <Notice>You cannot make changes here. {refusal}</Notice> : <Introduction source={source} navigation={navigation} />;
  return (
    <FormScreen form={form} describe={form.write.inWords} saveLabel={schedule ? 'Save' : 'Start repeating'} notice={notice} {...screen}>
      <Inline gap={12} style={{ alignItems: 'flex-start' }}>
        <Stack style={{ width: 104 }}>
          <TextField {...numberField('every')} />
        </Stack>
        <Stack grow>
          <SelectField {...field('unit')} options={UNITS} />
        </Stack>
      </Inline>
      <DateField {...field('firstDate')} shortcuts={!schedule && shortcuts} hint="The day on which a case's first task is due." />
      <DateField {...field('untilDate')} optional />
      {dates.length > 0 && (
        <Notice tone="primary" icon={mdiCalendarOutline}>
          {dates.slice(0, DATES_SHOWN).map(formatDate).join(', ') + (dates.length > DATES_SHOWN ? '…' : '')}
        </Notice>
      )}
      <TextField {...numberField('leadDays')} hint="How long before its date each case is created." />
      <TextField {...field('title')} wraps limit={SCHEDULE_FIELDS.title.limit} />
      <SelectField {...field('ownerMemberId')} options={owners} />
    </FormScreen>
  );
}

/** The case's own visit is still to come, or else today stands for it: the series most often starts one turn later. */
function firstDateShortcuts({ every, unit }, nextDueDate, today) {
  const next = shiftDate(laterDate(nextDueDate ?? today, today), every, unit);
  return [
    { label: 'Today', date: today },
    { label: formatDate(next), date: next },
  ];
}

function Introduction({ source, navigation }) {
  if (!source) return null;
  if (!source.scheduleId) {
    return <Notice icon={mdiRepeat}>{`Each date gets a fresh copy of ${source.refCode}: its details, folders, tasks and a blank checklist.`}</Notice>;
  }
  const action = { label: 'See it', onPress: () => navigation.navigate('Schedule', { scheduleId: source.scheduleId }) };
  return (
    <Notice tone="warning" action={action}>
      {`${source.refCode} already belongs to a series. This starts another.`}
    </Notice>
  );
}
