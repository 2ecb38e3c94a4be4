import assert from 'node:assert/strict';
import { test } from 'node:test';
import { acceptedFileType } from '../fileTypes.js';
import { checkFile, MEDIA_LIMITS } from '../media.js';

test('the name decides the type, and the reported type only when the name says nothing', () => {
  assert.deepEqual(acceptedFileType('IMG_1.HEIC', 'image/jpg'), { mimeType: 'image/heic', kind: 'image' });
  assert.deepEqual(acceptedFileType('orders.csv', 'application/vnd.ms-excel'), { mimeType: 'text/csv', kind: 'document' });
  assert.deepEqual(acceptedFileType('clip.mov', ''), { mimeType: 'video/quicktime', kind: 'video' });
  assert.deepEqual(acceptedFileType('photo', 'Image/JPG'), { mimeType: 'image/jpeg', kind: 'image' });
  assert.deepEqual(acceptedFileType('a', 'constructor'), { mimeType: 'text/plain', kind: 'document' });
  assert.deepEqual(acceptedFileType('v1.2 notes', 'text/plain; charset=utf-8'), { mimeType: 'text/plain', kind: 'document' });
});

test('archives, sounds, programs and scripts are refused', () => {
  const refused = {
    'a.zip': 'application/zip',
    'a.mp3': 'audio/mpeg',
    'a.jpg.EXE': 'image/jpeg',
    'a.bat. ': 'text/plain',
    'a.url': null,
  };
  for (const [fileName, mimeType] of Object.entries(refused)) assert.throws(() => checkFile({ fileName, mimeType, sizeBytes: 1 }), { status: 415 });
});

test('a file may be exactly 50 MB', () => {
  assert.equal(checkFile({ fileName: 'a.pdf', sizeBytes: 52_428_800 }).kind, 'document');
  assert.throws(() => checkFile({ fileName: 'a.pdf', sizeBytes: MEDIA_LIMITS.fileBytes + 1 }), { status: 413 });
});
