import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../dates.js';
import { dueDateToRemind, reminderMoment } from '../notifications.js';

test('a reminder keeps to 09:00 on the days when clocks change', () => {
  assert.equal(reminderMoment('2027-03-15', 'America/Los_Angeles').toISOString(), '2027-03-14T16:00:00.000Z');
  assert.equal(reminderMoment('2027-11-08', 'America/Los_Angeles').toISOString(), '2027-11-07T17:00:00.000Z');
  assert.equal(reminderMoment('2027-01-01', 'Pacific/Kiritimati').toISOString(), '2026-12-30T19:00:00.000Z');
});

test('the server owes a reminder from the very moment for which a phone schedules it', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const dates = fc.nat(730).map((days) => addDays('2027-01-01', days));
  fc.assert(
    fc.property(zones, dates, (timeZone, dueDate) => {
      const moment = reminderMoment(dueDate, timeZone);
      assert.deepEqual([dueDateToRemind(timeZone, moment - 1), dueDateToRemind(timeZone, moment)], [null, dueDate]);
    }),
    { seed: 1, numRuns: 300 }
  );
});
