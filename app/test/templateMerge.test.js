import fc from 'fast-check';
import { EMPTY_TEMPLATE } from '@teamcase/domain/templates';
import { mergeTemplate } from '../src/services/templates/mergeTemplate';
import { markDifferences } from '../src/utils/markDifferences';

// "A: a b! | B: c" is two sections with three items, of which b is required.
function template(outline) {
  const item = (word) => ({ label: word.replace('!', ''), type: 'check', required: word.endsWith('!') });
  const section = ([title, items]) => ({ title, items: items.split(' ').filter(Boolean).map(item) });
  return { ...EMPTY_TEMPLATE, name: 'Survey', sections: outline.split(' | ').map((text) => section(text.split(':'))) };
}

test.each([
  ['neighbouring items', 'A: a! b c | B: d', 'A: a b2 c | B: d', 'A: a! b2 c | B: d'],
  ['two fields of one item', 'A: a b! c | B: d', 'A: a b2 c | B: d', 'A: a b2! c | B: d'],
  ['one field of one item', 'A: a b3 c | B: d', 'A: a b2 c | B: d', 'A: a b3 c | B: d'],
  ['a removal beside a renaming', 'A: b2 c | B: d', 'A: a b! c | B: d', 'A: b2! c | B: d'],
  ['an item that moved to another section', 'A: b c | B: d a', 'A: a! b c | B: d', 'A: b c | B: d a!'],
  ['a section that moved', 'B: d | A: a b c', 'A: a b c | B: d e', 'B: d e | A: a b c'],
  ['a new item and a new section', 'A: a b c | B: d e', 'A: a b c | B: d | C: f', 'A: a b c | B: d e | C: f'],
  ['a new section and a new item', 'A: a b c | B: d | C: f', 'A: a b c | B: d e', 'A: a b c | B: d e | C: f'],
  ['the same new item', 'A: a b c | B: d e!', 'A: a b c | B: d e', 'A: a b c | B: d e!'],
  ['my edit of what they removed', 'A: a b! c | B: d', 'A: a | B: d', 'A: a b! | B: d'],
  ['their new item in a section that I removed', 'B: d', 'A: a b c e | B: d', 'A: e | B: d'],
])('merging templates keeps %s', (_what, mine, newer, merged) => {
  expect(mergeTemplate(template('A: a b c | B: d'), template(mine), template(newer))).toEqual(template(merged));
});

test('tasks and folders merge too, and a typed number is no change', () => {
  const task = (title, dueInDays) => ({ title, dueInDays, forOwner: false });
  const base = { ...template('A: a'), folders: ['Before'], tasks: [task('Visit', 1), task('Report', 3)] };
  const mine = { ...base, folders: ['Before', 'After', ''], tasks: [task('Visit', '1'), task('Write the report', '3')] };
  const newer = { ...base, name: 'Audit', folders: ['Plans', 'Before'], tasks: [task('Visit', 2), task('Report', 3)] };
  expect(mergeTemplate(base, mine, newer)).toEqual({
    ...newer,
    folders: ['Plans', 'Before', 'After'],
    tasks: [task('Visit', 2), task('Write the report', 3)],
  });
});

test("when only one of us changed a template, the result is that person's", () => {
  const items = fc.array(fc.constantFrom('a', 'a!', 'ab', 'b', 'c', 'c!', 'd'), { maxLength: 5 });
  const section = fc.tuple(fc.constantFrom('A', 'B', 'C'), items).map(([title, words]) => `${title}: ${words.join(' ')}`);
  const any = fc.array(section, { minLength: 1, maxLength: 3 }).map((sections) => template(sections.join(' | ')));
  const property = fc.property(any, any, (base, changed) => {
    expect(mergeTemplate(base, changed, base)).toEqual(changed);
    expect(mergeTemplate(base, base, changed)).toEqual(changed);
    expect(mergeTemplate(base, changed, changed)).toEqual(changed);
  });
  fc.assert(property, { seed: 20270106, numRuns: 60 });
});

test('the one word that differs in a long text is marked, and what is far from it is left out', () => {
  const filler = 'The pump room was dry. '.repeat(100);
  const [one, other] = markDifferences(`${filler}Pressure is 4 bar. ${filler}`, `${filler}Pressure is 6 bar. ${filler}`);
  expect([one, other].map((parts) => parts.filter(({ marked }) => marked).map(({ text }) => text))).toEqual([['4'], ['6']]);
  expect(one.map(({ text }) => text).join('')).toMatch(/^… .{20,60} 4 .{20,60} …$/);
});
