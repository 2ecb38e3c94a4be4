import { useState } from 'react';
import { mdiAccount, mdiAccountOutline, mdiSortVariant } from '@mdi/js';
import { CASE_SORT_LABELS, CASE_STATUS_LABELS, UNARCHIVED_STATUSES } from '@teamcase/domain/cases';
import Button from '../../components/Button';
import Chip, { ChipStrip } from '../../components/Chip';
import { Inline, Stack } from '../../components/Layout';
import Menu from '../../components/Menu';
import { formatNumber } from '../../utils/format';

/** `totals` is `{ counts, exact }`, once known. `onChange` gets the filters that changed. */
export default function CaseFilters({ filters, totals, onChange }) {
  const [sorting, setSorting] = useState(false);

  function statusChip(status, label, statuses) {
    const total = totals && statuses.reduce((sum, name) => sum + totals.counts[name], 0);
    const count = totals && `${formatNumber(total)}${totals.exact ? '' : '+'}`;
    return <Chip key={label} role="radio" label={label} count={count} selected={filters.status === status} onPress={() => onChange({ status })} />;
  }

  const sortLabel = CASE_SORT_LABELS[filters.sort];
  const sorts = Object.entries(CASE_SORT_LABELS).map(([sort, label]) => ({
    label,
    selected: sort === filters.sort,
    onPress: () => onChange({ sort }),
  }));
  return (
    <Stack gap={0} style={{ marginVertical: -6 }}>
      <Stack role="radiogroup" aria-label="Status">
        <ChipStrip>
          {statusChip(undefined, 'All', UNARCHIVED_STATUSES)}
          {Object.entries(CASE_STATUS_LABELS).map(([status, label]) => statusChip(status, label, [status]))}
        </ChipStrip>
      </Stack>
      <Inline spread>
        <Chip
          role="checkbox"
          label="Mine"
          icon={filters.mine ? mdiAccount : mdiAccountOutline}
          selected={filters.mine}
          onPress={() => onChange({ mine: !filters.mine })}
        />
        <Button
          kind="text"
          compact
          icon={mdiSortVariant}
          label={sortLabel}
          aria-label={`Sort: ${sortLabel}`}
          onPress={() => setSorting(true)}
          style={{ marginRight: -8 }}
        />
      </Inline>
      <Menu visible={sorting} title="Sort by" items={sorts} onClose={() => setSorting(false)} />
    </Stack>
  );
}
