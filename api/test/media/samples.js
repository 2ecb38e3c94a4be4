// Small files of each kind, made on the spot.
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { encode as encodeBmp } from 'bmp-ts';
import sharp from 'sharp';
import yazl from 'yazl';

const GPS = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100', GPSLongitudeRef: 'W', GPSLongitude: '0/1 7/1 4366/100' } };

/** Blue, with a red top left quarter, so that any turn or mirroring shows. */
export async function markedImage(width = 120, height = 80) {
  const mark = { create: { width: width / 2, height: height / 2, channels: 3, background: 'red' } };
  const image = sharp({ create: { width, height, channels: 3, background: 'blue' } }).composite([{ input: mark, top: 0, left: 0 }]);
  return sharp(await image.png().toBuffer());
}

/** The colours of an image's four quarters, from the top left, as in 'rbbb'. */
export async function quarters(bytes) {
  const pixels = await sharp(bytes).resize(2, 2, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  return [0, 3, 6, 9].map((at) => (pixels[at] > pixels[at + 2] ? 'r' : 'b')).join('');
}

/** A geotagged JPEG. `exif` holds tags such as DateTimeOriginal. */
export const photo = async (exif = {}) =>
  (await markedImage())
    .withExif({ ...GPS, IFD2: exif })
    .jpeg()
    .toBuffer();

// How a camera stores an upright scene under each EXIF orientation: a turn, then perhaps a mirroring.
const STORED_AS = { 1: [0], 2: [0, true], 3: [180], 4: [180, true], 5: [90, true], 6: [270], 7: [270, true], 8: [90] };

export async function turnedPhoto(orientation, ...size) {
  const [angle, mirrored = false] = STORED_AS[orientation];
  const turned = await (await markedImage(...size)).rotate(angle).png().toBuffer();
  return sharp(turned).flop(mirrored).withMetadata({ orientation }).jpeg().toBuffer();
}

export async function bitmap() {
  const { data, info } = await (await markedImage()).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  // The encoder takes each pixel's channels in reverse.
  return encodeBmp({ data: data.swap32(), width: info.width, height: info.height }).data;
}

export const drawing = (extra = '') =>
  Buffer.from(
    `<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 12 8">
     <rect width="12" height="8" fill="blue"/><rect width="6" height="4" fill="red"/>${extra}</svg>`
  );

export function pdf() {
  const content = '0 0 1 rg 0 0 120 80 re f 1 0 0 rg 0 40 60 40 re f';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 120 80] /Contents 4 0 R >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<< /Root 1 0 R >>\n%%EOF\n`);
}

/** The header of an MP4 video, then noise. */
export const video = (size) => Buffer.concat([Buffer.from('\0\0\0\x14ftypisom\0\0\0\0isom', 'latin1'), randomBytes(size - 20)]);

function box(type, ...contents) {
  const bytes = Buffer.concat([`size${type}`, ...contents].map((content) => Buffer.from(content, 'latin1')));
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}

/** An MP4 with a location where Android and iOS put it, or the same with `free` boxes in those places. */
export function taggedVideo({ blanked } = {}) {
  const tags = (type, content) => (blanked ? box('free', Buffer.alloc(content.length)) : box(type, content));
  const place = '+51.5090-000.1288/';
  const movie = box('moov', box('trak', box('tkhd', 'track'), tags('meta', box('ilst', place))), tags('udta', box('©xyz', place)));
  return Buffer.concat([video(20), box('mdat', Buffer.alloc(100_000, 'udta')), movie]);
}

export const program = () => Buffer.concat([Buffer.from('\x7fELF\x02\x01\x01', 'latin1'), Buffer.alloc(200)]);

export function zip(entries) {
  const archive = new yazl.ZipFile();
  for (const [name, content] of Object.entries(entries)) archive.addBuffer(Buffer.from(content), name);
  archive.end();
  return buffer(archive.outputStream);
}

/** The marked, geotagged photo taken at 09:30 on 20 July 2026. sharp cannot write HEIC, so libheif's heif-enc made this from `photo()`. */
export const heic = () => readFile(new URL('./marked.heic', import.meta.url));
