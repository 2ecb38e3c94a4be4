import assert from 'node:assert/strict';
import { test } from 'node:test';
import { proposeMapping } from '../importing/columns.js';
import { findDateOrder, momentOf, readDate } from '../importing/dates.js';
import { planImport } from '../importing/plan.js';

const members = [
  { id: 'ann', displayName: 'Ann Müller', email: 'ann@example.com' },
  { id: 'ben1', displayName: 'Ben', email: 'ben@example.com' },
  { id: 'ben2', displayName: 'Ben', email: 'benjamin@example.com' },
];
const context = { members, importerId: 'me', timeZone: 'UTC', now: Date.parse('2027-01-06T09:00Z') };
const plan = (...lines) =>
  planImport({ isText: true, rows: lines.map((line, index) => ({ number: index + 1, cells: line.split('|') })) }, {}, context);

test('a date is read however it is spelt', () => {
  const spellings = ['2020-03-05', '2020/3/5', '20200305', '5.3.2020', '05-03-20', '5-Mar-20', 'Thursday, March 5th, 2020', '5. März 2020'];
  for (const text of [...spellings, '5 de marzo de 2020', '2020年3月5日', '43895', '2020-03-05 00:00:00']) {
    assert.deepEqual(readDate(text, 'dmy'), { date: '2020-03-05' }, text);
  }
  for (const text of ['30/02/2020', '5/3', 'soon', '2020-03-05 25:00', '5 Jui 2020', '1/1/202', '12'])
    assert.equal(readDate(text, 'dmy'), null, text);
});

test('a time is on the wall clock of its day, unless it has an offset', () => {
  const inBerlin = (text) => new Date(momentOf(readDate(text, 'mdy'), 'Europe/Berlin')).toISOString().slice(0, 16);
  assert.deepEqual(['3/29/2020 1:30 AM', '3/29/2020 3:30 pm', '2020-03-29T01:30:00-05:00', '2020-03-29T00:00:00Z'].map(inBerlin), [
    '2020-03-29T00:30',
    '2020-03-29T13:30',
    '2020-03-29T06:30',
    '2020-03-29T00:00',
  ]);
});

test('the end of a span is taken for neither a year nor an offset', () => {
  for (const text of ['10-12 March', '10/11 Mar', 'March 10-12', 'Mar. 10 & 11', 'March 10th-12th']) assert.equal(readDate(text, 'dmy'), null, text);
  for (const text of ['Mar-10-12', 'March 10, 12', '10 Mar 12']) assert.deepEqual(readDate(text, 'dmy'), { date: '2012-03-10' }, text);
  assert.deepEqual(readDate('5/3/2020 08:00-16:00', 'dmy'), { date: '2020-03-05', time: '08:00:00' });
  assert.equal(readDate('2020-03-05 10:00-05:00', 'dmy').offset, '-05:00');
});

test('an exported case that was made at midnight keeps its times', () => {
  const [{ values }] = plan('Title|Created (Europe/Berlin)|Closed (Europe/Berlin)', 'a|2020-03-05 00:00|2020-03-05 09:30').rows;
  assert.deepEqual([values.createdAt, values.closedAt], ['2020-03-04T23:00:00.000Z', '2020-03-05T08:30:00.000Z']);
});

test('the order of day and month is settled by the other dates, or asked', () => {
  assert.deepEqual(findDateOrder(['01/02/2020', '03/25/2020', 'never']), { order: 'mdy' });
  assert.deepEqual(findDateOrder(['01/01/2020', '2020-03-04']), { order: 'dmy' });
  const asked = (texts) => findDateOrder(texts).readings.map(({ order }) => order);
  assert.deepEqual(asked(['01/02/2020']), ['dmy', 'mdy']);
  assert.deepEqual(asked(['25/03/2020', '03/25/2020']), ['dmy', 'mdy']);
  assert.deepEqual(asked(['25/03/20']), ['dmy', 'ymd']);
});

test('headings of other systems are recognised', () => {
  assert.deepEqual(proposeMapping(['PlanStartDate', 'Cost', 'Description', 'Date closed']), {
    title: 'Description',
    closedAt: 'Date closed',
    createdAt: 'PlanStartDate',
  });
});

test('people are found by name or address, and a name that two share is not guessed', () => {
  const { rows, preview } = plan('Title|Owner', 'a|MUELLER, Ann', 'b|Ben <BEN@example.com>', 'c|Ben', 'd|ben', 'e|');
  assert.deepEqual(
    rows.map(({ values }) => values.ownerMemberId),
    ['ann', 'ben1', 'me', 'me', 'me']
  );
  assert.deepEqual(preview.unknownValues, [{ field: 'ownerMemberId', value: 'Ben', rowCount: 2 }]);
});

test('a long title is shortened, and kept whole in the description', () => {
  const title = '🔧'.repeat(121);
  const [{ values }] = plan('Title|Notes', `${title}|Soon`).rows;
  assert.deepEqual([values.title, values.description], [`${'🔧'.repeat(119)}…`, `${title}\n\nSoon`]);
});

test('a row that cannot be right is left out with its reason', () => {
  const { rows } = plan(
    'Title|Created|Closed',
    'a|2027-01-07|',
    'b|2020-02-02|2020-02-01',
    'c|2020-02-02||x',
    'Title|Created|Closed',
    'd|2027-01-06|',
    'Total:||'
  );
  assert.deepEqual(
    rows.map(({ problems }) => problems.join()),
    [
      'Created: “2027-01-07” is in the future.',
      'It was closed before it was created.',
      'It has more cells than there are headings. A separator may need quotes.',
      '',
      'It is a row of totals.',
    ]
  );
  assert.equal(rows[3].values.createdAt, '2027-01-06T09:00:00.000Z');
});

test('a closing date without a creation date is noted, since it has no days to close', () => {
  const { rows } = plan('Title|Created|Closed', 'a||2020-02-02', 'b|2020-02-01|2020-02-02', 'c||');
  assert.deepEqual(
    rows.map(({ notes }) => notes),
    [['It has no creation date, so it is left out of the days to close.'], [], []]
  );
});
