import dayjs from 'dayjs';

const isThisYear = (day) => day.isSame(dayjs(), 'year');

/** "20 Jul", with the year when it is not this one. Takes a plain date or a timestamp. */
export function formatDate(value) {
  const day = dayjs(value);
  return day.format(isThisYear(day) ? 'D MMM' : 'D MMM YYYY');
}

/** "Tue 20 Jul 2027" */
export const formatFullDate = (value) => dayjs(value).format('ddd D MMM YYYY');

/** A plain date as "Today", "Tomorrow" or "Tue 20 Jul". */
export function formatDay(date, today) {
  const named = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' }[dayjs(date).diff(today, 'day')];
  return named ?? `${dayjs(date).format('ddd')} ${formatDate(date)}`;
}

/** "20 Jul, 14:05" */
export const formatDateTime = (value) => `${formatDate(value)}, ${dayjs(value).format('HH:mm')}`;

/** "20 Jul, 09:10 · arrived 16:40" for work that waited on a device, and otherwise its one time. */
export function formatWritten(writtenAt, arrivedAt) {
  if (!writtenAt || dayjs(writtenAt).isSame(arrivedAt, 'minute')) return formatDateTime(arrivedAt);
  const arrived = dayjs(writtenAt).isSame(arrivedAt, 'day') ? dayjs(arrivedAt).format('HH:mm') : formatDateTime(arrivedAt);
  return `${formatDateTime(writtenAt)} · arrived ${arrived}`;
}

/** "just now", "5 min ago", "3 h ago", "yesterday", then the date. */
export function formatAgo(value) {
  const now = dayjs();
  const minutes = now.diff(value, 'minute');
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (now.isSame(value, 'day')) return `${Math.floor(minutes / 60)} h ago`;
  return now.subtract(1, 'day').isSame(value, 'day') ? 'yesterday' : formatDate(value);
}

const numbers = new Intl.NumberFormat('en-GB');
export const formatNumber = (value) => numbers.format(value);

/** "1 task", "2,000 tasks" */
export const formatCount = (count, one, many = `${one}s`) => `${formatNumber(count)} ${count === 1 ? one : many}`;

export function initialsOf(name) {
  const words = name.trim().split(/\s+/);
  const named = words.length > 1 ? [words[0], words.at(-1)] : words;
  return named.map((word) => [...word][0]?.toUpperCase()).join('');
}
