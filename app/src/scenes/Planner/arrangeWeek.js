import { isOpenTask } from '@teamcase/domain/tasks';

const UNASSIGNED = { id: 'none', memberId: null, name: 'Unassigned' };

const append = (map, key, value) => (map.get(key) ?? map.set(key, []).get(key)).push(value);
const cellKey = ({ assigneeMemberId, dueDate }) => `${assigneeMemberId} ${dueDate}`;

/** The open tasks of two lists, each once. A task that is moving from one list to the other is in at least one of them all the way. */
export function together(first, second) {
  const byId = new Map();
  for (const task of [...first, ...second]) if (!(byId.get(task.id)?.version >= task.version)) byId.set(task.id, task);
  return [...byId.values()].filter(isOpenTask);
}

/** A row for the unassigned and one for each person, by name: `{ id, memberId, name, cells: [{ dueDate, tasks, coming }] }`. */
export function arrangeWeek({ days, members, tasks, coming }) {
  const [tasksByCell, comingByCell] = [new Map(), new Map()];
  for (const task of tasks) append(tasksByCell, cellKey(task), task);
  for (const work of coming) append(comingByCell, cellKey(work), work);
  const people = members
    .filter(({ active }) => active)
    .map(({ id, displayName }) => ({ id, memberId: id, name: displayName }))
    .sort((a, b) => a.name.localeCompare(b.name));
  return [UNASSIGNED, ...people].map((person) => ({
    ...person,
    cells: days.map((dueDate) => {
      const key = cellKey({ assigneeMemberId: person.memberId, dueDate });
      return { dueDate, tasks: tasksByCell.get(key) ?? [], coming: comingByCell.get(key) ?? [] };
    }),
  }));
}

export const countOn = (rows, dayIndex) => rows.reduce((sum, { cells }) => sum + cells[dayIndex].tasks.length, 0);

// Unsent changes make new objects at each turn, so a card is compared by what it shows.
const SHOWN = ['id', 'version', 'title', 'dueDate', 'assigneeMemberId', 'urgent', 'status', 'unsent', 'case'];
const sameCards = (a, b) => a.length === b.length && a.every((card, at) => card === b[at] || SHOWN.every((name) => card[name] === b[at][name]));

export const sameCell = (a, b) => a.dueDate === b.dueDate && sameCards(a.tasks, b.tasks) && sameCards(a.coming, b.coming);
