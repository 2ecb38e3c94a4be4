import { useCallback, useMemo, useState } from 'react';
import { mdiAccountOutline, mdiHistory } from '@mdi/js';
import { useIsFocused } from '@react-navigation/native';
import { addDays, toPlainDate } from '@teamcase/domain/dates';
import { arrangeFeed } from '@teamcase/domain/feed';
import Chip from '../../components/Chip';
import { Inline } from '../../components/Layout';
import Menu from '../../components/Menu';
import PagedList from '../../components/PagedList';
import { EmptyState } from '../../components/States';
import Text from '../../components/Text';
import { useFeed } from '../../queries/inbox';
import { formatFullDate } from '../../utils/format';
import { useToday } from '../../utils/useToday';
import { useMemberOptions } from '../Forms/useMemberOptions';
import FeedCase from './FeedCase';

const EVERYONE = { value: undefined, label: 'Everyone' };
const rowType = (row) => (row.runs ? 'case' : 'day');

function toRows(entries, today) {
  const named = { [today]: 'Today', [addDays(today, -1)]: 'Yesterday' };
  return arrangeFeed(entries, toPlainDate).flatMap(({ day, cases }) => [
    { id: day, title: named[day] ?? formatFullDate(day) },
    ...cases.map((ofCase) => ({ ...ofCase, id: `${day} ${ofCase.case.id}` })),
  ]);
}

/** What the team did, by day and case. */
export default function Feed({ navigation }) {
  const [memberId, setMemberId] = useState();
  const query = useFeed(memberId, { subscribed: useIsFocused() });
  const today = useToday();
  const rows = useMemo(() => query.data && toRows(query.data, today), [query.data, today]);
  const renderRow = useCallback(
    ({ item: row, index }) =>
      row.runs ? (
        <FeedCase caseRecord={row.case} runs={row.runs} onOpen={() => navigation.navigate('CaseDetail', { caseId: row.case.id })} />
      ) : (
        <Text role="heading" aria-level={2} variant="heading" style={index > 0 && { paddingTop: 14 }}>
          {row.title}
        </Text>
      ),
    [navigation]
  );
  const message = memberId ? 'Choose someone else, or everyone.' : 'What the team does in its cases shows here, day by day.';
  return (
    <PagedList
      query={query}
      data={rows}
      renderItem={renderRow}
      getItemType={rowType}
      header={<PersonFilter value={memberId} onChange={setMemberId} />}
      empty={<EmptyState icon={mdiHistory} title="Nothing has happened yet" message={message} />}
    />
  );
}

function PersonFilter({ value, onChange }) {
  const [open, setOpen] = useState(false);
  const items = [EVERYONE, ...useMemberOptions(value)].map((option) => ({
    ...option,
    selected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return (
    <Inline style={{ marginTop: -6 }}>
      <Chip
        icon={mdiAccountOutline}
        label={`By ${value ? items.find(({ selected }) => selected)?.label : 'everyone'}`}
        selected={!!value}
        onPress={() => setOpen(true)}
      />
      <Menu visible={open} title="Show what was done by" items={items} onClose={() => setOpen(false)} />
    </Inline>
  );
}
