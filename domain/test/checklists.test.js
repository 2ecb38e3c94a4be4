import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findingOf, formatAnswer, formatRange, progressOf, readAnswer } from '../checklists.js';
import { fieldErrors } from '../fields.js';
import { readNumber } from '../numbers.js';
import { STARTER_TEMPLATES } from '../starterTemplates.js';
import { createTemplateSchema, templateSchema } from '../templates.js';

const seeded = { seed: 20270106, numRuns: 2000 };

test('numbers are read as people type them', () => {
  const expected = {
    3.5: ['3,5', '3.5', ' 3,50 ', '+3.5', '３．５', '٣٫٥', '۳٫۵', '3,5 bar', '3.5BAR'],
    0.125: ['0,125', '.125', ',125'],
    1234.5: ['1,234.5', '1.234,5', '1 234,5', '1\u202f234,5', '1’234.5', '1234,500'],
    1234567: ['1,234,567', '1.234.567', '12,34,567', '1 234 567', '1234567.'],
    [-4]: ['-4', '−4', '– 4', -4],
    0: ['0', '-0', '0,000'],
    1.234: [1.234, '1,2340'],
  };
  for (const [value, spellings] of Object.entries(expected)) {
    for (const typed of spellings) assert.deepEqual(readNumber(typed, 'bar'), { value: Number(value) }, String(typed));
  }
});

test('what is not one number gets a message', () => {
  for (const typed of ['-', '.', 'three', '3 5', '3,5,1', '1,23.5', '1.234,567.8', '1e3', '0x10', '3 psi', '3-5', '1/2', '2²', '½', 1e21, true]) {
    assert.match(readNumber(typed, 'bar').error ?? '', /Enter a number/, String(typed));
  }
  for (const typed of ['1234567890', '0.1234567']) assert.match(readNumber(typed).error, /at most 9 digits/);
  assert.deepEqual(readNumber('-1,234'), { error: '-1,234 could be a whole number or a decimal. Type -1234 or -1,2340.', readings: [-1234, -1.234] });
});

test('a number written in any locale is read exactly, or called ambiguous with itself among the readings', () => {
  const formats = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE', 'es-ES'].flatMap((locale) =>
    [true, false].map((useGrouping) => new Intl.NumberFormat(locale, { useGrouping, maximumFractionDigits: 6 }))
  );
  const digits = fc.integer({ min: 1, max: 9 }).chain((count) => fc.integer({ min: 1 - 10 ** count, max: 10 ** count - 1 }));
  const property = fc.property(digits, fc.integer({ min: 0, max: 6 }), fc.constantFrom(...formats), (whole, decimals, format) => {
    const number = Number(`${whole}e-${decimals}`);
    const typed = format.format(number);
    const { value, readings } = readNumber(typed);
    if (readings) assert.ok(readings.includes(number) && /^\D?\d{1,3}[.,]\d{3}$/.test(typed), typed);
    else assert.equal(value, number, typed);
    assert.deepEqual(readNumber(number), { value: number });
  });
  fc.assert(property, seeded);
});

test('swapping commas and points never changes a number', () => {
  const swap = (typed) => typed.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
  const property = fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,- '), maxLength: 12 }), (typed) => {
    const values = [typed, swap(typed)].map((text) => readNumber(text).value).filter((value) => value !== undefined);
    assert.ok(
      values.every((value) => Number.isFinite(value) && value === values[0]),
      typed
    );
  });
  fc.assert(property, seeded);
});

test('each type takes its own kind of answer, and blank clears it', () => {
  const choice = { type: 'choice', options: ['Good', 'Poor'] };
  assert.deepEqual(readAnswer({ type: 'text' }, ' Dry '), { value: 'Dry' });
  assert.deepEqual(readAnswer({ type: 'number' }, 0), { value: 0 });
  assert.deepEqual(readAnswer(choice, '  '), { value: null });
  assert.match(readAnswer(choice, 'Fair').error, /one of: Good, Poor/);
  assert.match(readAnswer({ type: 'check' }, 'yes').error, /pass, fail, na/);
  assert.match(readAnswer({ type: 'date' }, '2027-02-30').error, /real date/);
  assert.match(readAnswer({ type: 'text' }, 'x'.repeat(2001)).error, /2,000/);
  assert.match(readAnswer({ type: 'photo' }, 'done').error, /adding a photo/);
});

test('a range includes its ends, and may have only one', () => {
  const pressure = { type: 'number', unit: 'bar', min: 0, max: 2.5, required: true };
  const findings = (item) => [-0.1, 0, 2.5, 2.6, null].map((value) => Boolean(findingOf({ ...item, value })));
  assert.deepEqual(findings(pressure), [true, false, false, true, false]);
  assert.deepEqual(findings({ ...pressure, min: null }), [false, false, false, true, false]);
  assert.deepEqual([pressure, { ...pressure, max: null }, { ...pressure, min: null }, {}].map(formatRange), [
    '0 to 2.5 bar',
    'at least 0 bar',
    'at most 2.5 bar',
    '',
  ]);

  const items = [
    { ...pressure, value: 0 },
    { type: 'check', value: 'fail' },
    { type: 'photo', required: true, value: null, photoCount: 0 },
  ];
  assert.deepEqual(items.map(formatAnswer), ['0 bar', 'Fail', '']);
  assert.deepEqual(progressOf(items), { total: 3, answered: 2, missing: 1, findings: 1 });
});

test('the starters are valid as they stand', () => {
  for (const starter of Object.values(STARTER_TEMPLATES)) assert.deepEqual(templateSchema.parse(starter), starter);
});

test('a template is tidied, and its faults and limits are named', () => {
  const withItems = (...items) => ({ sections: [{ title: 'Readings', items }] });
  const parse = (fields) => createTemplateSchema.safeParse({ name: 'Boiler', ...fields });
  const faults = (fields) => fieldErrors(parse(fields).error);
  const many = (count, entry) => Array(count).fill(entry);

  const { data } = parse({ folders: [' Before', '', 'After'], ...withItems({ label: 'Pressure', type: 'number', min: '1,5', max: '' }) });
  assert.deepEqual(data.folders, ['Before', 'After']);
  assert.deepEqual(data.sections[0].items, [{ label: 'Pressure', type: 'number', required: false, unit: null, min: 1.5, max: null }]);

  assert.deepEqual(faults({ folders: ['Before', 'BEFORE'] }), { folders: '“BEFORE” is listed twice.' });
  assert.deepEqual(faults(withItems({ label: 'A', type: 'number', min: 2, max: 1 }, { label: 'B', type: 'choice', options: ['Yes', ''] })), {
    'sections.0.items.0.max': 'Highest must not be below lowest.',
    'sections.0.items.1.options': 'A choice needs at least two options.',
  });
  assert.match(faults({ tasks: [{ title: 'Book', dueInDays: '1.5' }] })['tasks.0.dueInDays'], /whole number/);
  assert.ok(parse({ tasks: many(100, { title: 'Book' }), ...withItems(...many(500, { label: 'A', type: 'check' })) }).success);
  assert.deepEqual(faults({ tasks: many(101, {}), ...withItems(...many(501, {})) }), {
    tasks: 'A template can have at most 100 tasks.',
    sections: 'A template can have at most 500 checklist items.',
  });
});
