import { startOfDay } from '@teamcase/domain/dates';
import { daysOf } from '@teamcase/domain/overview';
import { shiftDate } from '@teamcase/domain/recurrence';

/** A range of days in a time zone, as `models/overview.js` takes it. */
export function spanOf(timeZone, range) {
  const dates = daysOf(range);
  const dayStarts = dates.map((date) => startOfDay(timeZone, date));
  return { from: range.from, dates, dayStarts, since: dayStarts[0], until: startOfDay(timeZone, shiftDate(range.to, 1)) };
}
