import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { wallClock } from '../dates.js';
import { countBefore, datesOf, daysBetween, mondayOf, shiftDate } from '../recurrence.js';

const SEEDED = { seed: 16, numRuns: 400 };
// Apia skipped 30 December 2011, Santiago's clocks skip a midnight, and Lord Howe's move by half an hour.
const ZONES = ['UTC', 'Pacific/Apia', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu'];

// A calendar that counts on its fingers, and shares nothing with the code under test.
const isLeap = (year) => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
const lengthOf = (year, month) => [31, isLeap(year) ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month - 1];
const written = (...parts) => parts.map((part) => String(part).padStart(2, '0')).join('-');
const nextMonth = (year, month) => (month === 12 ? [year + 1, 1] : [year, month + 1]);

function counted(date, count, unit) {
  let [year, month, day] = date.split('-').map(Number);
  if (unit === 'month') {
    for (let step = 0; step < count; step += 1) [year, month] = nextMonth(year, month);
    return written(year, month, Math.min(day, lengthOf(year, month)));
  }
  for (day += count * (unit === 'week' ? 7 : 1); day > lengthOf(year, month); [year, month] = nextMonth(year, month)) day -= lengthOf(year, month);
  return written(year, month, day);
}

const date = fc
  .tuple(fc.constantFrom(1999, 2000, 2011, 2027, 2028, 2099, 2100), fc.integer({ min: 1, max: 12 }), fc.constantFrom(1, 4, 15, 28, 29, 30, 31))
  .map(([year, month, day]) => written(year, month, Math.min(day, lengthOf(year, month))));
const rhythm = fc.record({ firstDate: date, every: fc.integer({ min: 1, max: 13 }), unit: fc.constantFrom('day', 'week', 'month') });

test('months count from the first date', () => {
  const monthly = (firstDate, every) => datesOf({ firstDate, every, unit: 'month' }, { from: firstDate, most: 5 });
  assert.deepEqual(monthly('2027-01-31', 1), ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31']);
  assert.deepEqual(monthly('2028-02-29', 12), ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']);
});

test('any stretch of a rhythm has the dates of a plain calendar, in every time zone and across leap years', () => {
  const place = fc.integer({ min: 0, max: 29 });
  fc.assert(
    fc.property(rhythm, fc.constantFrom(...ZONES), place, place, fc.nat(3), fc.nat(3), (some, zone, start, end, late, spare) => {
      process.env.TZ = zone;
      const all = Array.from({ length: 40 }, (_, index) => counted(some.firstDate, index * some.every, some.unit));
      const [from, untilDate] = [counted(all[start], late, 'day'), counted(all[end], spare, 'day')];
      const within = all.filter((one) => one >= from && one <= untilDate);
      assert.deepEqual(datesOf({ ...some, untilDate }, { from }), within);
      assert.deepEqual(datesOf(some, { from, to: untilDate }), within);
      assert.equal(countBefore(some, from), all.filter((one) => one < from).length);
    }),
    SEEDED
  );
});

test('shifts, distances and weeks agree with each other and with the wall clock of any zone', () => {
  fc.assert(
    fc.property(date, fc.nat(800), fc.constantFrom(...ZONES), (from, days, zone) => {
      process.env.TZ = zone;
      const to = counted(from, days, 'day');
      assert.deepEqual([shiftDate(from, days), shiftDate(to, -days), daysBetween(from, to)], [to, from, days]);
      assert.equal(new Date(mondayOf(to)).getUTCDay(), 1);
      assert.ok([0, 1, 2, 3, 4, 5, 6].includes(daysBetween(mondayOf(to), to)));
      assert.ok(Math.abs(daysBetween(to, wallClock(zone, new Date(to)).date)) <= 1);
    }),
    SEEDED
  );
});
