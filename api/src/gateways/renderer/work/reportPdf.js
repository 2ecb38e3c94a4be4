import path from 'node:path';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { lightColors } from '@teamcase/domain/palette';
import { fontsFor } from '../fonts.js';

// Typst can read nothing outside this folder.
const workspace = path.join(import.meta.dirname, '../../../views/pdf');

const NO_FONT = /could not be displayed/;
const WARNING = 'Some characters have no font on this server, and show as boxes. The report as a web page shows them.';

// What has no shape, and would be drawn as a box or refused.
const tidy = (text) =>
  text
    .toWellFormed()
    .replaceAll('\t', '    ')
    .replace(/[^\P{Cc}\r\n]|\ufeff/gu, '');

/** The PDF of a `report`, as reportModel.js describes it. `files` maps the paths of its pictures to their bytes. */
export default async function ({ report, files, madeAt }) {
  const json = JSON.stringify(report, (_, value) => (typeof value === 'string' ? tidy(value) : value));
  const fonts = await fontsFor(json);
  const compiler = NodeCompiler.create({ workspace, fontArgs: [{ fontBlobs: fonts.files }] });
  const data = { '/report.json': json, '/colors.json': JSON.stringify(lightColors), '/fonts.json': JSON.stringify(fonts.families) };
  for (const [name, content] of [...Object.entries(data), ...files]) compiler.mapShadow(path.join(workspace, name), Buffer.from(content));

  function print(inputs, options) {
    const compiled = compiler.compile({ mainFilePath: path.join(workspace, 'report.typ'), inputs });
    if (compiled.hasError()) throw new Error(compiled.takeError().shortDiagnostics[0].message);
    return compiler.pdf(compiled.result, { creationTimestamp: Math.floor(madeAt / 1000), ...options });
  }

  try {
    // PDF/A is made to be kept, and refuses a character that no font has. That is how we learn of one.
    return print({}, { pdfStandard: 'a-2b' });
  } catch (refusal) {
    return print(NO_FONT.test(refusal.message) ? { warning: WARNING } : {});
  } finally {
    compiler.evictCache(0);
  }
}
