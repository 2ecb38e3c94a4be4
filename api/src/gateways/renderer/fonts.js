// The PDF's fonts, in the order in which they are asked for a character.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const noto = (family) => ({
  family,
  load: () =>
    Promise.all(
      ['400Regular', '700Bold'].map((weight) => {
        const folder = `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`;
        return readFile(require.resolve(`${folder}/${weight}/${family.replaceAll(' ', '')}_${weight}.ttf`));
      })
    ),
});

/** `region` is 'CN' or 'KR'. */
export async function unpackSourceHan(region) {
  const { default: unpack } = await import('wawoff2/decompress.js');
  return Buffer.from(await unpack(await readFile(require('@librescore/fonts')[region])));
}

// Unpacking takes a quarter of a second, so it is left to the reports that need it.
const sourceHan = (region, neededFor) => ({
  family: `Source Han Sans ${region}`,
  neededFor,
  load: async () => [await unpackSourceHan(region)],
});

const FONTS = [
  // The first holds Latin, Greek, Cyrillic and Devanagari.
  ...['Noto Sans', 'Noto Sans Arabic', 'Noto Sans Hebrew', 'Noto Sans Thai'].map(noto),
  sourceHan('CN', /[\p{Script=Han}\u2e80-\u33ff\ufe30-\ufe4f\uff00-\uffef]/u),
  sourceHan('KR', /\p{Script=Hangul}/u),
  noto('Noto Emoji'),
];

/** `{ families, files }` that can draw `text`. */
export async function fontsFor(text) {
  const fonts = FONTS.filter(({ neededFor }) => neededFor?.test(text) ?? true);
  const files = [];
  // In turn, because the unpacker writes each font over the one before.
  for (const font of fonts) files.push(...(await font.load()));
  return { families: fonts.map(({ family }) => family), files };
}
