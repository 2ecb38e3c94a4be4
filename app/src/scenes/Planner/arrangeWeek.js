import { isOpenTask } from '@teamcase/domain/tasks';

const UNASSIGNED = { id: 'none', memberId: null, name: 'Unassigned' };

/** The open tasks of two lists, each once. A task that is moving from one list to the other is in at least one of them all the way. */
export function together(first, second) {
  const byId = new Map();
  for (const task of [...first, ...second]) if (!(byId.get(task.id)?.version >= task.version)) byId.set(task.id, task);
  return [...byId.values()].filter(isOpenTask);
}

/** A row for the unassigned and one for each person, by name: `{ id, memberId, name, cells: [{ dueDate, tasks, coming }] }`. */
export function arrangeWeek({ days, members, tasks, coming }) {
  const people = members
    .filter(({ active }) => active)
    .map(({ id, displayName }) => ({ id, memberId: id, name: displayName }))
    .sort((a, b) => a.name.localeCompare(b.name));
  const rows = [UNASSIGNED, ...people].map((person) => ({ ...person, cells: days.map((dueDate) => ({ dueDate, tasks: [], coming: [] })) }));
  const cellsByMember = new Map(rows.map(({ memberId, cells }) => [memberId, cells]));
  const cellOf = ({ assigneeMemberId, dueDate }) => cellsByMember.get(assigneeMemberId)?.[days.indexOf(dueDate)];
  for (const task of tasks) cellOf(task)?.tasks.push(task);
  for (const work of coming) cellOf(work)?.coming.push(work);
  return rows;
}

export const countOn = (rows, dayIndex) => rows.reduce((sum, { cells }) => sum + cells[dayIndex].tasks.length, 0);
