// The dates of a rhythm, `{ every, unit, firstDate, untilDate }`. They are plain dates, reckoned in UTC so that no zone's clock can move one.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

const LAST_DATE = '2999-12-31';

export const shiftDate = (date, count, unit = 'day') => dayjs.utc(date).add(count, unit).format('YYYY-MM-DD');

export const daysBetween = (from, to) => dayjs.utc(to).diff(dayjs.utc(from), 'day');

export const mondayOf = (date) => shiftDate(date, -((dayjs.utc(date).day() + 6) % 7));

export const laterDate = (a, b) => (a > b ? a : b);

/** Always counted from the first date, so a short month does not pull the later ones forward: 31 January, 28 February, 31 March. */
export const nthDate = ({ firstDate, every, unit }, index) => shiftDate(firstDate, index * every, unit);

/** How many of the rhythm's dates lie before `date`, whatever its end. */
export function countBefore(rhythm, date) {
  const units = dayjs.utc(date).diff(dayjs.utc(rhythm.firstDate), rhythm.unit);
  let count = Math.max(0, Math.floor(units / rhythm.every) - 1);
  while (nthDate(rhythm, count) < date) count += 1;
  return count;
}

/** The rhythm's dates from `from` to `to`, both included, and at most `most` of them. */
export function datesOf(rhythm, { from, to = LAST_DATE, most = Infinity }) {
  const last = rhythm.untilDate && rhythm.untilDate < to ? rhythm.untilDate : to;
  const dates = [];
  for (let index = countBefore(rhythm, from); dates.length < most; index += 1) {
    const date = nthDate(rhythm, index);
    if (date > last) break;
    dates.push(date);
  }
  return dates;
}

/** Null once the rhythm has run out. */
export const firstDateFrom = (rhythm, from) => datesOf(rhythm, { from, most: 1 })[0] ?? null;

/** "Every month", "Every 2 weeks" */
export const describeRhythm = ({ every, unit }) => (every === 1 ? `Every ${unit}` : `Every ${every} ${unit}s`);
