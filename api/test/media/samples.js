// Small files of each kind, made on the spot.
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { encode as encodeBmp } from 'bmp-ts';
import * as bunny from 'mediabunny';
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

const MARKED_PAGE = '0 0 1 rg 0 0 120 80 re f 1 0 0 rg 0 40 60 40 re f';
const stream = (content) => `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
const page = (entries) => `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 120 80] ${entries} >>`;

/** Objects are numbered from 1: the catalogue, the list of pages, the pages, then the `others`. */
function pdfOf(pages, others, catalogue = '') {
  const kids = pages.map((_, index) => `${index + 3} 0 R`).join(' ');
  const objects = [
    `<< /Type /Catalog /Pages 2 0 R ${catalogue} >>`,
    `<< /Type /Pages /Kids [${kids}] /Count ${pages.length} >>`,
    ...pages,
    ...others,
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<< /Root 1 0 R >>\n%%EOF\n`);
}

export const pdf = () => pdfOf([page('/Contents 4 0 R')], [stream(MARKED_PAGE)]);

/** The marked page, then the same upside down. */
export const twoPagePdf = () => pdfOf([page('/Contents 5 0 R'), page('/Contents 5 0 R /Rotate 180')], [stream(MARKED_PAGE)]);

/** Blank but for the value of a field, which has no stored appearance. */
export const filledForm = () =>
  pdfOf(
    [page('/Annots [4 0 R]')],
    ['<< /Type /Annot /Subtype /Widget /FT /Tx /T (result) /V (FAILED) /DA (/Helv 20 Tf 0 g) /F 4 /Rect [5 20 115 60] >>'],
    '/AcroForm << /Fields [4 0 R] /NeedAppearances true /DR << /Font << /Helv << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >>'
  );

/** Blank but for two kanji in a font that it only names. */
export const pdfWithoutItsFont = () =>
  pdfOf(
    [page('/Contents 4 0 R /Resources << /Font << /F 5 0 R >> >>')],
    [
      stream('BT /F 40 Tf 10 20 Td <65e5672c> Tj ET'),
      '<< /Type /Font /Subtype /Type0 /BaseFont /MS-Mincho /Encoding /UniJIS-UCS2-H /DescendantFonts [6 0 R] >>',
      '<< /Type /Font /Subtype /CIDFontType0 /BaseFont /MS-Mincho /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >> >>',
    ]
  );

/** The header of an MP4 video, then noise. */
export const video = (size) => Buffer.concat([Buffer.from('\0\0\0\x14ftypisom\0\0\0\0isom', 'latin1'), randomBytes(size - 20)]);

export const PLACE = '+51.5090-000.1288/';
export const FRAME = 'The bytes of a picture';
const VIDEO_FORMATS = { mp4: bunny.Mp4OutputFormat, mov: bunny.MovOutputFormat, webm: bunny.WebMOutputFormat, mkv: bunny.MkvOutputFormat };
export const VIDEO_ENDINGS = Object.keys(VIDEO_FORMATS);

/** A video with `PLACE` in its tags, in a track's name, and in a track of its own as a drone writes it. No player could decode its frames. */
export async function locatedVideo(ending, { filmedAt = '2022-06-24T17:38:33Z', frameBytes = 100 } = {}) {
  const output = new bunny.Output({ format: new VIDEO_FORMATS[ending](), target: new bunny.BufferTarget() });
  const [picture, positions] = [new bunny.EncodedVideoPacketSource('vp8'), new bunny.TextSubtitleSource('webvtt')];
  const hasPositions = output.format.getSupportedSubtitleCodecs().length > 0;
  output.addVideoTrack(picture, { name: PLACE });
  if (hasPositions) output.addSubtitleTrack(positions);
  output.setMetadataTags({ comment: PLACE, creationTime: new Date(filmedAt) });
  await output.start();
  if (hasPositions) await positions.add(`WEBVTT\n\n00:00.000 --> 00:01.000\n${PLACE}\n`);
  const frame = Buffer.concat([Buffer.from(`\0${FRAME}`), Buffer.alloc(frameBytes)]);
  await picture.add(new bunny.EncodedPacket(frame, 'key', 0, 1), { decoderConfig: { codec: 'vp8', codedWidth: 120, codedHeight: 80 } });
  await output.finalize();
  return Buffer.from(output.target.buffer);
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
