import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { acceptedFileType } from '@teamcase/domain/fileTypes';
import { typeOfContent } from '../../src/services/media/contentType.js';
import { bitmap, drawing, heic, pdf, photo, program, video, zip } from './samples.js';

const DOCX = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
const types = `<Types><Override PartName="/word/document.xml" ContentType="${DOCX}.main+xml"/></Types>`;
const oldOffice = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(600)]);

const FILES = [
  ['a photo', 'IMG_1.JPG', await photo(), 'image/jpeg'],
  ['an iPhone photo labelled as JPEG', 'IMG_2.jpg', await heic(), 'image/heic'],
  ['a photo named as text', 'notes.txt', await photo(), 'image/jpeg'],
  ['a bitmap', 'scan.bmp', await bitmap(), 'image/bmp'],
  ['a drawing', 'plan.svg', drawing(), 'image/svg+xml'],
  ['a PDF behind a few lines', 'permit.pdf', Buffer.concat([Buffer.from('\r\nScanned\r\n'), pdf()]), 'application/pdf'],
  ['a video', 'leak.mov', video(2000), 'video/mp4'],
  ['UTF-16 text', 'log.txt', Buffer.from('\ufeffPression élevée', 'utf16le'), 'text/plain'],
  ['Windows-1252 text', 'orders.csv', Buffer.from('réf;coût\r\n', 'latin1'), 'text/csv'],
  ['text padded with NULs', 'orders.csv', Buffer.from('ref,name\n1,pump\0\0\0\n'), 'text/csv'],
  ['text that begins like a bitmap', 'fleet.txt', Buffer.from('BMW van, service due'), 'text/plain'],
  ['an old Word file', 'offer.doc', oldOffice, 'application/msword'],
  ['a Word file with a password', 'offer.docx', oldOffice, DOCX],
  ['a Word file whose index comes last', 'offer.docx', await zip({ 'customXml/1.bin': randomBytes(200_000), '[Content_Types].xml': types }), DOCX],
  ['a table of text named as Excel', 'export.xls', Buffer.from('ref\tcost\n'), 'text/plain'],
  ['a GPS track', 'track.gpx', Buffer.from('<?xml version="1.0"?><gpx/>'), 'text/plain', 'application/gpx+xml'],
  ['a CAD plan that is reported as an image', 'plan.dxf', Buffer.from('0\nSECTION\n'), 'text/plain', 'image/vnd.dxf'],
  ["a logger's text that is reported as a video", 'meter.dat', Buffer.from('12;3.5\n'), 'text/plain', 'video/mpeg'],
  ['a photo with an unknown ending', 'photo.xyz', await photo(), 'image/jpeg'],
  ['a binary CAD plan', 'plan.dwg', Buffer.concat([Buffer.from('AC1027'), Buffer.alloc(5), Buffer.from([1, 2, 3])]), null],
  ['a program with no ending', 'tool', program(), null],
  ['a program named as a photo', 'photo.jpg', program(), null],
  ['a Windows program named as text', 'notes.txt', Buffer.concat([Buffer.from('MZ'), Buffer.alloc(200)]), null],
  ['a script named as a photo', 'photo.jpg', Buffer.from('#!/bin/sh\necho hello\n'), null],
  ['a web page named as a photo', 'photo.png', Buffer.from('<html><script>1</script></html>'), null],
  ['an archive named as Word', 'offer.docx', await zip({ 'a.txt': 'a' }), null],
  ['a sound named as a video', 'leak.mp4', Buffer.concat([Buffer.from('fffb9064', 'hex'), Buffer.alloc(400)]), null],
];

for (const [description, fileName, bytes, expected, reported = ''] of FILES) {
  test(`${description} is ${expected ?? 'refused'}`, async () => {
    assert.equal(await typeOfContent({ fileName, ...acceptedFileType(fileName, reported) }, async (length) => bytes.subarray(0, length)), expected);
  });
}
