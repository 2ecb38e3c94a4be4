import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createNamer } from '../../src/services/handover/zipNames.js';

const named = (names) => names.map(createNamer());

test('ordinary names are kept', () => {
  const names = ['Протокол B2.pdf', 'Válvula 1.5.jpg', '写真.png', 'README', 'console.txt'];
  assert.deepEqual(named(names), names);
});

test('names that a system would refuse, hide or follow out of the folder are made safe', () => {
  const names = ['..', '/etc/passwd', 'C:\\x.txt', 'nul.txt', 'COM1', '.hidden', 'end. ', 'a\u202etxt.pdf', 'say "B2"?.pdf'];
  assert.deepEqual(named(names), ['unnamed', '_etc_passwd', 'C__x.txt', '_nul.txt', '_COM1', 'hidden', 'end', 'a_txt.pdf', 'say _B2__.pdf']);
});

test('names that a file system takes for the same are numbered', () => {
  const names = ['é.jpg', 'E\u0301.JPG', 'é (3).jpg', 'é.jpg', 'Straße', 'STRASSE'];
  assert.deepEqual(named(names), ['é.jpg', 'É (2).JPG', 'é (3).jpg', 'é (4).jpg', 'Straße', 'STRASSE (2)']);
});

test('any names come out distinct, short and inside their folder', () => {
  const piece = fc.constantFrom('a', 'A', '.', ' ', '/', '\\', ' (2)', '.jpg', 'con', '\ud800', '💥'.repeat(70), '한'.repeat(90), 'é'.repeat(99));
  const property = fc.property(fc.array(fc.string({ unit: piece, maxLength: 4 }), { maxLength: 30 }), (typed) => {
    const names = named(typed);
    assert.equal(new Set(names.map((name) => name.toLowerCase())).size, typed.length);
    for (const name of names) {
      assert.ok(name.isWellFormed() && Buffer.byteLength(name) <= 255, name);
      assert.doesNotMatch(name, /^$|^[. ]|[. ]$|[/\\]|^con(\.|$)/);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
