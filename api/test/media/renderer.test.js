import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { createRenderer, LANES } from '../../src/gateways/renderer/index.js';
import { MEGABYTE, OverLimit } from '../../src/gateways/renderer/limits.js';
import { bitmap, drawing, filledForm, markedImage, pdf, pdfWithoutItsFont, photo, quarters } from './samples.js';

const renderer = createRenderer(LANES.slow);
after(renderer.stop);

const render = (mimeType, bytes) => renderer.run('previews', { mimeType }, [bytes]);
const sizeOf = async (bytes) => Object.values((await sharp(bytes).metadata()).autoOrient).join('x');

test('every kind of image, and a PDF, gives a picture with the right colours in the right places', async () => {
  const files = { 'image/bmp': await bitmap(), 'image/svg+xml': drawing(), 'application/pdf': pdf() };
  for (const format of ['png', 'gif', 'webp', 'avif', 'tiff']) files[`image/${format}`] = await (await markedImage())[format]().toBuffer();
  files['image/jpeg'] = await (await markedImage()).toColourspace('cmyk').jpeg().toBuffer();
  for (const [mimeType, bytes] of Object.entries(files)) assert.equal(await quarters((await render(mimeType, bytes)).thumbnail), 'rbbb', mimeType);
});

test("a PDF's picture shows what was filled in, and text whose font it lacks", async () => {
  for (const bytes of [filledForm(), pdfWithoutItsFont()]) {
    const { channels } = await sharp((await render('application/pdf', bytes)).preview).stats();
    assert.ok(channels[0].mean < 250 && channels[0].mean > 150, `mean brightness ${channels[0].mean}`);
  }
});

test('large images shrink, small ones are not enlarged, and a strip keeps a pixel', async () => {
  const sizes = async (width, height) => {
    const result = await render(
      'image/png',
      await sharp({ create: { width, height, channels: 3, background: 'red' } })
        .png()
        .toBuffer()
    );
    return [`${result.width}x${result.height}`, await sizeOf(result.preview), await sizeOf(result.thumbnail)];
  };
  assert.deepEqual(await sizes(3000, 2000), ['3000x2000', '2560x1707', '600x400']);
  assert.deepEqual(await sizes(120, 80), ['120x80', '120x80', '120x80']);
  assert.deepEqual(await sizes(9000, 1), ['9000x1', '2560x1', '900x1']);
});

test('a damaged file and one past the pixel limit give no picture, and the next file is unharmed', async () => {
  const whole = await photo();
  const huge = Buffer.from(whole);
  const frameHeader = huge.lastIndexOf(Buffer.from('ffc00011', 'hex'));
  huge.writeUInt32BE(20_000 * 0x10000 + 20_000, frameHeader + 5);
  assert.equal(
    await sharp(huge, { limitInputPixels: false })
      .metadata()
      .then(({ width }) => width),
    20_000
  );

  assert.equal(await render('image/jpeg', huge), null);
  assert.equal(await render('image/jpeg', whole.subarray(0, whole.length - 100)), null);
  assert.equal(await render('application/pdf', pdf().subarray(0, 30)), null);
  assert.equal(await quarters((await render('image/jpeg', whole)).preview), 'rbbb');
});

test('a drawing cannot pull a file of the server into its picture', async (t) => {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'teamcase-'));
  t.after(() => fs.rm(folder, { recursive: true }));
  const file = path.join(folder, 'red.png');
  await sharp({ create: { width: 12, height: 8, channels: 3, background: 'red' } }).toFile(file);
  const { preview } = await render('image/svg+xml', drawing(`<image href="${pathToFileURL(file)}" width="12" height="8"/>`));
  assert.equal(await quarters(preview), 'rbbb');
});

test('a renderer that dies or loses its file fails only the file at hand', async () => {
  async function* cutOff() {
    yield Buffer.from('half a file');
    throw new Error('The store went away');
  }
  async function* killed() {
    yield await photo();
    renderer.stop();
  }
  await assert.rejects(renderer.run('previews', { mimeType: 'image/jpeg' }, cutOff()), /store went away/);
  await assert.rejects(renderer.run('previews', { mimeType: 'image/jpeg' }, killed()));
  assert.equal((await render('image/jpeg', await photo())).width, 120);
});

test('decoding that outgrows its memory is ended, whether or not the header gives it away', async (t) => {
  const small = createRenderer({ ...LANES.slow, memoryLimit: 180 * MEGABYTE });
  t.after(small.stop);
  const run = (bytes) => small.run('previews', { mimeType: 'image/jpeg' }, [bytes]);
  // A progressive JPEG's decoder sets aside room for every pixel that the header claims.
  const progressive = await (await markedImage()).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer();
  function claiming(edge) {
    const bytes = Buffer.from(progressive);
    bytes.writeUInt32BE(edge * 0x10000 + edge, bytes.indexOf(Buffer.from('ffc20011', 'hex')) + 5);
    return bytes;
  }
  await assert.rejects(run(claiming(15_800)), new OverLimit('Too large to try.'));
  await assert.rejects(run(claiming(9000)), new OverLimit('Out of memory.'));
  assert.equal((await run(progressive)).width, 120);
});
