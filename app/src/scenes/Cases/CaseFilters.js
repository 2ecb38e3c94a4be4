import { memo, useState } from 'react';
import { mdiAccount, mdiAccountOutline, mdiAccountSearchOutline, mdiClose, mdiFilterOutline, mdiSortVariant } from '@mdi/js';
import { CASE_SORT_LABELS, CASE_STATUS_LABELS, statusesOf } from '@teamcase/domain/cases';
import { holdsSearch } from '@teamcase/domain/search';
import { indexWords } from '@teamcase/domain/searchWords';
import Button from '../../components/Button';
import Chip, { ChipStrip } from '../../components/Chip';
import IconButton from '../../components/IconButton';
import { Inline, Stack } from '../../components/Layout';
import Menu from '../../components/Menu';
import { useMemberName, useMembers } from '../../queries/members';
import { useStore } from '../../queries/useStore';
import { formatNumber } from '../../utils/format';
import { describeFilters } from './filterLabels';
import FilterSheet from './FilterSheet';

const MOST_OWNERS_OFFERED = 3;

/** Search does not look at owners, so a colleague's name offers the filter instead. */
function useNamedMembers(q) {
  const { data: members = [] } = useMembers();
  if (q.length < 2) return [];
  const named = members.filter(({ displayName }) => holdsSearch(indexWords([{ names: [], prose: [displayName] }]), q));
  return named.sort((a, b) => b.active - a.active).slice(0, MOST_OWNERS_OFFERED);
}

/** `view` is that of `useCaseView`, and `totals` is `{ counts, exact }`, once known. `wide` puts the statuses on one line with the rest. */
function CaseFilters({ view, totals, wide }) {
  const { filters, q } = useStore(view);
  const [shown, setShown] = useState(null);
  const hide = () => setShown(null);
  const set = describeFilters(filters, useMemberName());
  const named = useNamedMembers(q);

  function countOf(status) {
    const total = totals && statusesOf({ ...filters, status }).reduce((sum, name) => sum + totals.counts[name], 0);
    return totals && `${formatNumber(total)}${totals.exact ? '' : '+'}`;
  }
  const statuses = (
    <Stack role="radiogroup" aria-label="Status" grow={wide}>
      <ChipStrip>
        {[[undefined, 'All'], ...Object.entries(CASE_STATUS_LABELS)].map(([status, label]) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            count={countOf(status)}
            selected={filters.status === status}
            onPress={() => view.change({ status })}
          />
        ))}
      </ChipStrip>
    </Stack>
  );

  const sortLabel = CASE_SORT_LABELS[filters.sort];
  const sorts = Object.entries(CASE_SORT_LABELS).map(([sort, label]) => ({
    label,
    selected: sort === filters.sort,
    onPress: () => view.change({ sort }),
  }));
  const found = countOf(filters.status);
  return (
    <Stack gap={0} style={{ marginVertical: -6 }}>
      {!wide && statuses}
      <Inline gap={4}>
        {wide && statuses}
        <Chip
          role="checkbox"
          label="Mine"
          icon={filters.mine ? mdiAccount : mdiAccountOutline}
          selected={filters.mine}
          onPress={() => view.change({ mine: !filters.mine })}
        />
        <IconButton icon={mdiFilterOutline} label="Filters" tone="primary" onPress={() => setShown('filters')} />
        <Button
          kind="text"
          compact
          icon={mdiSortVariant}
          label={sortLabel}
          aria-label={`Sort: ${sortLabel}`}
          onPress={() => setShown('sorts')}
          style={{ marginLeft: 'auto', marginRight: -8, flexShrink: 1 }}
        />
      </Inline>
      {set.length + named.length > 0 && (
        <Inline wrap style={{ rowGap: 0 }}>
          {named.map(({ id, displayName }) => (
            <Chip key={id} icon={mdiAccountSearchOutline} label={`Owned by ${displayName}`} onPress={() => view.show({ ...filters, owner: id })} />
          ))}
          {set.map(({ label, off }) => (
            <Chip key={label} selected icon={mdiClose} label={label} aria-label={`Remove filter: ${label}`} onPress={() => view.change(off)} />
          ))}
        </Inline>
      )}
      <Menu visible={shown === 'sorts'} title="Sort by" items={sorts} onClose={hide} />
      {shown === 'filters' && (
        <FilterSheet filters={filters} found={found && `${found} ${found === '1' ? 'case' : 'cases'}`} onChange={view.change} onClose={hide} />
      )}
    </Stack>
  );
}

export default memo(CaseFilters);
