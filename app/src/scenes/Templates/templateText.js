import { formatRange, ITEM_TYPE_LABELS } from '@teamcase/domain/checklists';
import { formatCount } from '../../utils/format';

/** "12 checklist items · 3 tasks · 2 folders" */
export function describeContents({ itemCount, taskCount, folderCount }) {
  const counts = { 'checklist item': itemCount, task: taskCount, folder: folderCount };
  const parts = Object.entries(counts).flatMap(([what, count]) => (count > 0 ? formatCount(count, what) : []));
  return parts.join(' · ') || 'Empty';
}

// While a template is being edited, its numbers are whatever has been typed.
const orNull = (typed) => (String(typed ?? '').trim() === '' ? null : typed);

export function describeItem({ type, required, unit, min, max, options = [] }) {
  const details = { number: formatRange({ unit, min: orNull(min), max: orNull(max) }) || unit, choice: options.filter(Boolean).join(', ') };
  return [ITEM_TYPE_LABELS[type], required && 'Required', details[type]].filter(Boolean).join(' · ');
}

export function describeTask({ dueInDays, forOwner, internal }) {
  const days = orNull(dueInDays);
  const due = days === null ? 'No due date' : ({ 0: 'Due the same day', 1: 'Due after 1 day' }[days] ?? `Due after ${days} days`);
  return `${due} · ${forOwner ? "Case's owner" : 'Unassigned'}${internal ? ' · Internal' : ''}`;
}

/** One field of a template in words, for the conflict prompt. */
export function describeField(name, value) {
  if (name === 'folders' || name === 'internalFolders') return value.join('\n');
  if (name === 'tasks') return value.map((task) => `${task.title} (${describeTask(task)})`).join('\n');
  if (name !== 'sections') return value;
  return value.flatMap(({ title, items }) => [title, ...items.map((item) => `• ${item.label} (${describeItem(item)})`)]).join('\n');
}
