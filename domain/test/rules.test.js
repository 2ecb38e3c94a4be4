import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseRefCode } from '../cases.js';
import { addDays, dueGroup, dueShortcuts, formatPlainDate, isOverdue, startOfDay, toPlainDate, wallClock } from '../dates.js';
import { email, plainDate } from '../fields.js';
import { ACTIONS, authorise, can } from '../permissions.js';

const SEEDED = { seed: 1, numRuns: 300 };

test('a due date is the same day in every time zone', () => {
  for (const zone of ['Pacific/Auckland', 'America/Los_Angeles', 'America/Santiago']) {
    process.env.TZ = zone;
    assert.equal(formatPlainDate('2027-07-20'), '20 Jul 2027');
    assert.equal(toPlainDate('2027-07-20'), '2027-07-20');
    // Santiago's clocks skip the midnight that starts this day.
    assert.equal(addDays('2027-09-04', 1), '2027-09-05');
  }
});

test('tasks are grouped by the day on the device, and only open ones are overdue', () => {
  const today = '2027-12-31';
  const groups = ['2027-12-30', today, '2028-01-01', null].map((dueDate) => dueGroup({ dueDate }, today));
  assert.deepEqual(groups, ['overdue', 'today', 'upcoming', 'undated']);
  const overdue = ['todo', 'in_progress', 'done', 'cancelled'].map((status) => isOverdue({ status, dueDate: '2027-12-30' }, today));
  assert.deepEqual(overdue, [true, true, false, false]);
  assert.equal(dueShortcuts(today)[2].date, '2028-01-07');
  assert.deepEqual(wallClock('Pacific/Auckland', new Date('2027-01-06T11:05:00Z')), { date: '2027-01-07', time: '00:05' });
});

test('dates must exist, and addresses must be one address', () => {
  const accepted = (schema, values) => values.filter((value) => schema.safeParse(value).success);
  assert.deepEqual(accepted(plainDate('Due'), ['2028-02-29', '2027-02-29', '2027-2-1', '01/02/2027', '0027-01-01']), ['2028-02-29']);
  const addresses = ["o'neil+x@example.co.uk", 'zoë@müller.example', 'a@example.com, b@example.com', 'a@example.com\nBcc: b', 'a@b'];
  assert.deepEqual(accepted(email, addresses), addresses.slice(0, 2));
});

test('references are read as people type them', () => {
  assert.deepEqual(['42', 'c-42', ' C-0042 ', 'c 42', 'C–42', '４２', 'pump 42', ''].map(parseRefCode), [42, 42, 42, 42, 42, 42, null, null]);
});

test('the app offers exactly what the server allows, and a higher role never allows less', () => {
  const someone = fc.constantFrom('me', 'other');
  const caseRecord = fc.record({ status: fc.constantFrom('open', 'archived'), ownerMemberId: someone, assigneeMemberIds: fc.array(someone) });
  const item = fc.record({ createdBy: someone, uploadedBy: someone, assigneeMemberId: someone, status: fc.constantFrom('todo', 'done') });
  fc.assert(
    fc.property(fc.constantFrom(...ACTIONS), caseRecord, item, (action, ...records) => {
      const [user, admin, owner] = ['user', 'admin', 'owner'].map((role) => {
        const allowed = can({ id: 'me', role }, action, ...records);
        assert[allowed ? 'doesNotThrow' : 'throws'](() => authorise({ id: 'me', role }, action, ...records));
        return allowed;
      });
      return user <= admin && admin <= owner;
    }),
    SEEDED
  );
});

test('a day starts at its first moment in every time zone, also where the clocks change at midnight', () => {
  const cases = fc.tuple(
    fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    fc.nat(4000).map((days) => addDays('2020-01-01', days))
  );
  const examples = [[['America/Santiago', '2027-09-05']], [['America/Havana', '2027-11-07']], [['Pacific/Kiritimati', '2028-02-29']]];
  fc.assert(
    fc.property(cases, ([zone, day]) => {
      const start = startOfDay(zone, day);
      assert.deepEqual([wallClock(zone, start - 1).date, wallClock(zone, start).date], [addDays(day, -1), day]);
    }),
    { seed: 16, examples }
  );
});
