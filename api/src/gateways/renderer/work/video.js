import * as bunny from 'mediabunny';

const { MATROSKA, MP4, QTFF, WEBM } = bunny;
const WRITERS = new Map([
  [MP4, bunny.Mp4OutputFormat],
  [QTFF, bunny.MovOutputFormat],
  [WEBM, bunny.WebMOutputFormat],
  [MATROSKA, bunny.MkvOutputFormat],
]);

/** A new file of the same format, into which only the packets of picture and sound are copied. */
async function pictureAndSound(input) {
  const Format = WRITERS.get(await input.getFormat());
  const output = new bunny.Output({ format: new Format(), target: new bunny.BufferTarget() });
  const conversion = await bunny.Conversion.init({
    input,
    output,
    tags: {},
    copy: { mode: 'forced', shiftTolerance: Infinity },
    showWarnings: false,
  });
  // A file with its sound alone would pass for the video.
  if (!conversion.utilizedTracks.some((track) => track.isVideoTrack())) return null;
  for (const track of output.tracks) track.metadata.name = undefined;
  await conversion.execute();
  return Buffer.from(output.target.buffer);
}

// An iPhone keeps the moment of filming in a tag, and gives the file itself a new time whenever it exports it.
async function whenFilmed(input) {
  const { raw, date, creationTime } = await input.getMetadataTags();
  const moment = (raw?.['com.apple.quicktime.creationdate'] && date) || creationTime;
  return moment > 0 ? { time: moment.toISOString().slice(0, 19), offset: 'Z' } : null;
}

/** `{ clientCopy, taken }`. Either is null for a file that is damaged, or of a format or codec that the library does not know. */
export default async function (_input, bytes) {
  const input = new bunny.Input({ formats: [...WRITERS.keys()], source: new bunny.BufferSource(bytes) });
  return { taken: await whenFilmed(input).catch(() => null), clientCopy: await pictureAndSound(input).catch(() => null) };
}
