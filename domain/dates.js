import dayjs from 'dayjs';
import { isOpenTask } from './tasks.js';

const PLAIN_DATE = 'YYYY-MM-DD';

/** The calendar day on this device. */
export const toPlainDate = (moment = new Date()) => dayjs(moment).format(PLAIN_DATE);

export const addDays = (plainDate, days) => dayjs(plainDate).add(days, 'day').format(PLAIN_DATE);

/** "20 Jul 2027" */
export const formatPlainDate = (plainDate) => dayjs(plainDate).format('D MMM YYYY');

// Making a formatter takes far longer than using one.
const formatters = new Map();

/** The wall clock in a time zone, as `{ date: 'YYYY-MM-DD', time: 'HH:mm' }`. */
export function wallClock(timeZone, moment = new Date()) {
  if (!formatters.has(timeZone)) {
    const twoDigits = { month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' };
    formatters.set(timeZone, new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', hourCycle: 'h23', ...twoDigits }));
  }
  const parts = formatters.get(timeZone).formatToParts(moment);
  const { year, month, day, hour, minute } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

const QUARTER_HOUR = 15 * 60_000;

/** The first moment of a day in a time zone, which a change of the clocks can make later than midnight. */
export function startOfDay(timeZone, plainDate) {
  // Every zone lies a whole number of quarter hours from UTC, and less than 16 hours.
  const midnight = Date.parse(plainDate) / QUARTER_HOUR;
  let [before, within] = [midnight - 64, midnight + 64];
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (wallClock(timeZone, middle * QUARTER_HOUR).date < plainDate) before = middle;
    else within = middle;
  }
  return new Date(within * QUARTER_HOUR);
}

export const isOverdue = (task, today = toPlainDate()) => isOpenTask(task) && Boolean(task.dueDate) && task.dueDate < today;

export const hasOverdueTask = (caseRecord, today = toPlainDate()) => Boolean(caseRecord.nextDueDate) && caseRecord.nextDueDate < today;

export const DUE_GROUP_LABELS = { overdue: 'Overdue', today: 'Today', upcoming: 'Upcoming', undated: 'No date' };

/** Which key of DUE_GROUP_LABELS an open task falls under. */
export function dueGroup({ dueDate }, today = toPlainDate()) {
  if (!dueDate) return 'undated';
  if (dueDate < today) return 'overdue';
  return dueDate === today ? 'today' : 'upcoming';
}

export const dueShortcuts = (today = toPlainDate()) => [
  { label: 'Today', date: today },
  { label: 'Tomorrow', date: addDays(today, 1) },
  { label: 'Next week', date: addDays(today, 7) },
];
