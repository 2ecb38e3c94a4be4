import { mdiRepeat } from '@mdi/js';
import { SCHEDULE_STATE_LABELS } from '@teamcase/domain/schedules';
import Badge from '../../components/Badge';
import { Stack } from '../../components/Layout';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { EmptyState } from '../../components/States';
import Text from '../../components/Text';
import { useMemberName } from '../../queries/members';
import { useSchedules } from '../../queries/schedules';
import { formatDate } from '../../utils/format';
import { useGoBack } from '../../utils/useGoBack';
import { rhythmText } from './scheduleText';

export default function SchedulesScreen({ navigation }) {
  const query = useSchedules();
  const nameOf = useMemberName();
  const renderItem = ({ item }) => (
    <Row
      title={item.title}
      subtitle={[item.locationText, `${rhythmText(item)} · ${nameOf(item.ownerMemberId)}`].filter(Boolean).join('\n')}
      right={<Next {...item} />}
      onPress={() => navigation.navigate('Schedule', { scheduleId: item.id })}
    />
  );
  const empty = <EmptyState icon={mdiRepeat} title="Nothing repeats yet" message="Open a case, and choose Repeat in its menu." />;
  return (
    <Screen title="Repeating work" onBack={useGoBack()}>
      <PagedList query={query} renderItem={renderItem} empty={empty} />
    </Screen>
  );
}

function Next({ state, nextDate, obstacle }) {
  if (obstacle) return <Badge label="Stuck" tone="danger" />;
  if (!nextDate) return <Badge label={SCHEDULE_STATE_LABELS[state]} tone={state === 'paused' ? 'warning' : 'muted'} />;
  return (
    <Stack gap={0} style={{ alignItems: 'flex-end' }}>
      <Text variant="caption" tone="muted">
        Next
      </Text>
      <Text bold tone="primary">
        {formatDate(nextDate)}
      </Text>
    </Stack>
  );
}
