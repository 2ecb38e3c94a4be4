import { mdiAlertCircleOutline, mdiClockAlertOutline, mdiFlagOutline, mdiPlayCircleOutline } from '@mdi/js';
import { CASE_DATE_LABELS } from '@teamcase/domain/cases';
import { formatDate } from '../../utils/format';

export const FLAGS = [
  { name: 'active', label: 'Active', icon: mdiPlayCircleOutline },
  { name: 'urgent', label: 'Urgent', icon: mdiFlagOutline },
  { name: 'overdue', label: 'Overdue', icon: mdiClockAlertOutline },
  { name: 'findings', label: 'Has findings', icon: mdiAlertCircleOutline },
];

function describeDays({ from, to }) {
  if (!from || !to) return from ? `since ${formatDate(from)}` : `until ${formatDate(to)}`;
  return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
}

/** `{ label, off }` for each filter of the sheet that is set. `off` is the change that removes it. */
export function describeFilters(filters, nameOf) {
  const { owner, from, to, dated, archived } = filters;
  return [
    ...FLAGS.map(({ name, label }) => filters[name] && { label, off: { [name]: false } }),
    owner && { label: `Owner: ${nameOf(owner) || 'unknown'}`, off: { owner: undefined } },
    (from || to) && {
      label: `${CASE_DATE_LABELS[dated ?? 'created']} ${describeDays(filters)}`,
      off: { from: undefined, to: undefined, dated: undefined },
    },
    archived && { label: 'With archived', off: { archived: false } },
  ].filter(Boolean);
}
