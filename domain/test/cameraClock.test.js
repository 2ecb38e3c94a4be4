import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readCameraClock } from '../cameraClock.js';

// A directory that points to the camera's, which points to the time and its zone.
const DIRECTORIES = '4d4d002a00000008 0001 876900040000000100000016 0002 900300020000001400000030 901100020000000700000044';
const block = Buffer.concat([Buffer.from(DIRECTORIES.replaceAll(' ', ''), 'hex'), Buffer.from('2026:07:20 09:30:00\0+02:00\0')]);

test('the time is read from a bare block, and from one inside a file', () => {
  for (const bytes of [block, Buffer.concat([Buffer.from('Exif\0\0 is named first, then Exif\0\0'), block])]) {
    assert.deepEqual(readCameraClock(bytes), { time: '2026-07-20T09:30:00', offset: '+02:00' });
  }
  assert.equal(readCameraClock(Buffer.from('no block')), null);
});

test('a damaged or cut block gives a time or null, and never throws', () => {
  const place = fc.nat(block.length - 1);
  const survives = (at, byte, length) => {
    const taken = readCameraClock(block.with(at, byte).subarray(0, length));
    return taken === null || /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/.test(taken.time);
  };
  fc.assert(fc.property(place, fc.nat(255), place, survives), { seed: 1, numRuns: 2000 });
});
