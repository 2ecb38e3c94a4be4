import { mdiAccountQuestionOutline, mdiClockAlertOutline, mdiFlag } from '@mdi/js';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import List from '../../components/List';
import ProgressBar from '../../components/ProgressBar';
import Section from '../../components/Section';
import { QueryState } from '../../components/States';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import { useMembers } from '../../queries/members';
import { formatNumber } from '../../utils/format';
import { useToday } from '../../utils/useToday';
import { useLoads } from '../Planner/useLoads';

/** Who holds how much, busiest first. People with nothing are listed too: they are who work can go to. `links` go under the totals. */
export default function Workload({ navigation, above, links }) {
  const { query, loadOf, totals } = useLoads(useToday());
  const { data: members = [] } = useMembers();
  if (!query.data) return <QueryState query={query} />;

  const people = members
    .map(({ id, displayName, active }) => ({ id, name: displayName, active, ...loadOf(id) }))
    .filter(({ active, open }) => active || open > 0)
    .sort((a, b) => b.open - a.open || a.name.localeCompare(b.name));
  const show = (assignee, only) => navigation.navigate('TeamTasks', { assignee, only });

  const header = (
    <Stack gap={20}>
      {above}
      <Stack>
        <Inline wrap gap={10} style={{ alignItems: 'stretch' }}>
          <Total label="Unassigned" icon={mdiAccountQuestionOutline} tone="info" count={totals.unassigned} onPress={() => show('none')} />
          <Total label="Overdue" icon={mdiClockAlertOutline} tone="danger" count={totals.overdue} onPress={() => show('any', 'overdue')} />
          <Total label="Urgent" icon={mdiFlag} tone="warning" count={totals.urgent} onPress={() => show('any', 'urgent')} />
        </Inline>
        {links}
      </Stack>
      <Section title="By person" action={{ label: 'All open tasks', onPress: () => show('any') }} />
    </Stack>
  );
  return <List data={people} header={header} renderItem={({ item }) => <Person {...item} most={people[0].open} onPress={() => show(item.id)} />} />;
}

function Total({ label, icon, tone, count, onPress }) {
  const shownTone = count > 0 ? tone : 'muted';
  return (
    <Card onPress={onPress} style={{ flexGrow: 1, gap: 2, padding: 10, minWidth: '24%' }}>
      <Icon path={icon} size={22} tone={shownTone} />
      <Text variant="title" tone={shownTone}>
        {formatNumber(count)}
      </Text>
      <Text>{label}</Text>
    </Card>
  );
}

function Person({ name, open, overdue, urgent, most, onPress }) {
  return (
    <Card onPress={onPress} style={{ flexDirection: 'row', alignItems: 'flex-start', gap: 12 }}>
      <Avatar name={name} />
      <Stack grow gap={8}>
        <Inline>
          <Text variant="large" bold numberOfLines={1} style={{ flex: 1 }}>
            {name}
          </Text>
          <Text tone="muted">{open > 0 ? `${formatNumber(open)} open` : 'No open tasks'}</Text>
        </Inline>
        <ProgressBar value={most && open / most} />
        {overdue + urgent > 0 && (
          <Inline wrap gap={6}>
            {overdue > 0 && <Badge label={`${formatNumber(overdue)} overdue`} icon={mdiClockAlertOutline} tone="danger" />}
            {urgent > 0 && <Badge label={`${formatNumber(urgent)} urgent`} icon={mdiFlag} tone="amber" />}
          </Inline>
        )}
      </Stack>
    </Card>
  );
}
