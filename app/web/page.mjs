import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const here = import.meta.dirname;

const addressOf = (output) => `/app/assets/${path.basename(output)}`;

/** Writes index.html, pointing at the bundle's hashed files, and copies public/ beside it. */
export async function writePage(folder, { outputs }) {
  const outputOf = (entryPoint) => Object.keys(outputs).find((output) => outputs[output].entryPoint === entryPoint);
  const script = outputOf('index.js');
  const sharedChunks = outputs[script].imports.filter(({ kind }) => kind === 'import-statement');
  const tags = [
    `<link rel="stylesheet" href="${addressOf(outputOf('page.css'))}" />`,
    ...sharedChunks.map((chunk) => `<link rel="modulepreload" href="${addressOf(chunk.path)}" />`),
    `<script type="module" src="${addressOf(script)}"></script>`,
  ];
  const template = await readFile(path.join(here, 'index.html'), 'utf8');
  await writeFile(path.join(folder, 'index.html'), template.replace('<!-- bundle -->', tags.join('\n    ')));
  await cp(path.join(here, 'public'), folder, { recursive: true });
}
