import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readNumber } from '../numbers.js';
import { tidy, tidyAddress, tidyCode } from '../typedText.js';

test('the digits of every script are read', () => {
  for (const numberingSystem of Intl.supportedValuesOf('numberingSystem').filter((name) => name !== 'hanidec')) {
    assert.equal(tidy(new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }).format(1234567890)), '1234567890', numberingSystem);
  }
  assert.deepEqual(['١٢٣ ٤٥٦', '\u200f۱۲۳–۴۵۶', '１２３４５６'].map(tidyCode), ['123456', '123456', '123456']);
  const values = ['३.५', '৩.৫', '၃.၅', '\u200e-3.5', '3²'].map((typed) => readNumber(typed).value);
  assert.deepEqual(values, [3.5, 3.5, 3.5, -3.5, undefined]);
});

test('an address has one spelling, which leads to the same host', () => {
  for (const typed of ['k@müller.example', ' K@XN--MLLER-KVA.example ', '\u200ek＠mu\u0308ller。example\u200e']) {
    assert.equal(tidyAddress(typed), 'k@müller.example');
  }
  assert.equal(tidyAddress('O’Hara@example.com'), "o'hara@example.com");
  for (const kept of ['k@xn--example-.com', 'k@xn--ls8h.example', 'k@xn--99999999999.example', 'k@straße.example', 'müller@example.com']) {
    assert.equal(tidyAddress(kept), kept);
  }
  const text = fc.string({ unit: fc.constantFrom(...'aÜ’۱ .@-ß\u200e\u0308', 'xn--', 'mller-kva') });
  fc.assert(
    fc.property(text, (typed) => tidyAddress(tidyAddress(typed)) === tidyAddress(typed)),
    { seed: 1, numRuns: 500 }
  );
});
