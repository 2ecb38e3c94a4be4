import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { darkColors, lightColors } from '@teamcase/domain/palette';

const manifest = {
  name: 'Team Case',
  short_name: 'Team Case',
  description: 'Cases, tasks, photos and files for field, service and inspection teams',
  id: '/app/',
  start_url: '/app/',
  scope: '/app/',
  display: 'standalone',
  background_color: lightColors.band,
  theme_color: lightColors.band,
  icons: [192, 512].map((size) => ({ src: `icon-${size}.png`, sizes: `${size}x${size}`, type: 'image/png', purpose: 'any maskable' })),
};

const variables = ({ band, text, surface, primary }) => `--band: ${band}; --text: ${text}; --surface: ${surface}; --primary: ${primary};`;

const page = ({ styles, script, chunks }) => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="${darkColors.band}" media="(prefers-color-scheme: dark)" />
    <meta name="theme-color" content="${lightColors.band}" />
    <title>Team Case</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" href="/app/icon-192.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      :root { color-scheme: light dark; ${variables(lightColors)} }
      @media (prefers-color-scheme: dark) { :root { ${variables(darkColors)} } }
    </style>
    <link rel="stylesheet" href="${styles}" />
    ${chunks.map((chunk) => `<link rel="modulepreload" href="${chunk}" />`).join('')}
    <script type="module" src="${script}"></script>
  </head>
  <body>
    <noscript>Team Case needs JavaScript. Turn it on in your browser's settings, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
`;

const addressOf = (output) => `/app/assets/${path.basename(output)}`;

/** Writes index.html, which points at the bundle's hashed files, with the manifest and the icons beside it. */
export async function writePage(folder, { outputs }) {
  const outputOf = (entryPoint) => Object.keys(outputs).find((output) => outputs[output].entryPoint === entryPoint);
  const script = outputOf('index.js');
  const chunks = outputs[script].imports.filter(({ kind }) => kind === 'import-statement').map((chunk) => addressOf(chunk.path));
  await writeFile(path.join(folder, 'index.html'), page({ styles: addressOf(outputOf('page.css')), script: addressOf(script), chunks }));
  await writeFile(path.join(folder, 'manifest.webmanifest'), JSON.stringify(manifest));
  await cp(path.join(import.meta.dirname, 'public'), folder, { recursive: true });
}
