import { SCHEDULE_LIMITS, scheduleErrors } from '@teamcase/domain/schedules';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Section from '../../components/Section';
import { QueryState } from '../../components/States';
import Text from '../../components/Text';
import { useMemberName } from '../../queries/members';
import { useSchedule, useScheduleCases } from '../../queries/schedules';
import { formatDate, formatFullDate } from '../../utils/format';
import { useGoBack } from '../../utils/useGoBack';
import { caseStatusLook } from '../Cases/caseStatus';
import ScheduleActions from './ScheduleActions';
import { dueText, leadText, rhythmText } from './scheduleText';

const DATES_SHOWN = 4;

export default function ScheduleScreen({ navigation, route }) {
  const query = useSchedule(route.params.scheduleId);
  const { data: schedule } = query;
  return (
    <Screen overline="Repeating work" title={schedule?.title ?? 'Schedule'} archived={schedule?.state === 'ended'} onBack={useGoBack('Schedules')}>
      <QueryState query={query}>
        {schedule && (
          <ScrollBody gap={24}>
            <Stack>
              <Summary schedule={schedule} />
              <ScheduleActions schedule={schedule} navigation={navigation} />
            </Stack>
            <Contents schedule={schedule} />
            <Cases scheduleId={schedule.id} navigation={navigation} />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}

function Summary({ schedule }) {
  const { state, nextDates, obstacle, skippedFrom, skippedTo, locationText, ownerMemberId } = schedule;
  const owner = useMemberName()(ownerMemberId);
  return (
    <>
      {state === 'paused' && <Notice tone="warning">Paused. The dates that pass meanwhile get no case.</Notice>}
      {state === 'ended' && <Notice tone="muted">{scheduleErrors.scheduleEnded().message}</Notice>}
      {!!obstacle && (
        <Notice tone="danger">{`The case for ${formatDate(nextDates[0])} is not created yet, and the server keeps trying. ${obstacle}`}</Notice>
      )}
      {!!skippedFrom && (
        <Notice tone="warning">
          {`The dates from ${formatDate(skippedFrom)} to ${formatDate(skippedTo)} got no case: only the latest ${SCHEDULE_LIMITS.missed} missed dates are made up for.`}
        </Notice>
      )}
      <Card style={{ gap: 4 }}>
        <Text variant="heading">{rhythmText(schedule)}</Text>
        {!!locationText && <Text>{locationText}</Text>}
        <Text tone="muted">{`Owner: ${owner}. ${leadText(schedule)}`}</Text>
        {nextDates.length > 0 && (
          <Inline wrap gap={6} role="group" aria-label="Next dates" style={{ paddingTop: 6 }}>
            {nextDates.slice(0, DATES_SHOWN).map((date, index) => (
              <Badge key={date} label={formatFullDate(date)} tone={index === 0 ? 'primary' : 'muted'} />
            ))}
          </Inline>
        )}
      </Card>
    </>
  );
}

function Contents({ schedule: { tasks, checklistName } }) {
  const nameOf = useMemberName();
  if (tasks.length === 0 && !checklistName) return null;
  return (
    <Section title="Each case starts with">
      {tasks.map((task, index) => (
        <Line key={index} title={task.title} detail={`${nameOf(task.assigneeMemberId) || 'Unassigned'} · ${dueText(task)}`} />
      ))}
      {!!checklistName && <Line title={checklistName} detail="A blank checklist" />}
    </Section>
  );
}

const Line = ({ title, detail }) => (
  <Stack gap={0}>
    <Text variant="large">{title}</Text>
    <Text tone="muted">{detail}</Text>
  </Stack>
);

function Cases({ scheduleId, navigation }) {
  const { data: cases = [] } = useScheduleCases(scheduleId);
  if (cases.length === 0) return null;
  return (
    <Section title={cases.length < SCHEDULE_LIMITS.cases ? 'Cases' : 'Latest cases'}>
      {cases.map(({ id, refCode, occurrenceDate, status }) => (
        <Row
          key={id}
          title={occurrenceDate ? formatFullDate(occurrenceDate) : 'The original'}
          subtitle={refCode}
          right={<Badge {...caseStatusLook(status)} />}
          onPress={() => navigation.navigate('CaseDetail', { caseId: id })}
        />
      ))}
    </Section>
  );
}
