import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mentionNames, mentionsIn, noteText, offerMentions } from '../mentions.js';

const team = Object.entries({ ann: 'Ann', lee: 'Ann Lee', zoe: 'Zoë Müller', sam: 'Sam', twin: 'Sam', wang: '王伟', gone: 'Gus' });
const names = mentionNames(team.map(([id, displayName]) => ({ id, displayName, active: id !== 'gone' })));

test('a mention is a whole name after an @ that begins a word', () => {
  const examples = {
    '@Ann Lee, ask @Ann.': ['lee', 'ann'],
    '(@Sam (2)) and @Sam': ['twin', 'sam'],
    '请@王伟看一下': ['wang'],
    'pumps@Ann.example, @Annette, @Gus, @ Ann': [],
  };
  for (const [text, ids] of Object.entries(examples)) assert.deepEqual(Object.keys(mentionsIn(text, names)), ids, text);
});

test('a name that a draft already holds keeps its member when someone else takes it', () => {
  assert.deepEqual(mentionsIn('@Ann', { earlier: 'Ann' }, names), { earlier: 'Ann' });
});

test("a note shows today's names, and nothing else changes", () => {
  assert.equal(
    noteText({ body: '@Sam (2): ask @Ann', mentionedAs: { twin: 'Sam (2)' } }, () => 'Samira'),
    '@Samira: ask @Ann'
  );
  const pieces = fc.array(fc.oneof(fc.string({ maxLength: 3 }), fc.constantFrom('@', ' @', ...Object.values(names))));
  const staysAsTyped = (body) => noteText({ body, mentionedAs: mentionsIn(body, names) }, (id) => names[id]) === body;
  fc.assert(
    fc.property(pieces, (parts) => staysAsTyped(parts.join(''))),
    { seed: 1, numRuns: 300 }
  );
});

test('typing offers those whose names have a word that begins so', () => {
  const offered = (text) => offerMentions(text, text.length, names).offers.map(([id]) => id);
  assert.deepEqual(['Ask @mul', '@ann l', '@Ann Lee ', 'a@', '3 @ 5'].map(offered), [['zoe'], ['lee'], [], [], []]);
  assert.equal(offered('@').length, 6);
});
