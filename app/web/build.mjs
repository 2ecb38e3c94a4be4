// Builds the browser version of the app into dist/. With --best it spends some seconds more on compression.
import { hash } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';
import zlib from 'node:zlib';
import * as esbuild from 'esbuild';
import buildSettings from '../buildSettings.cjs';
import { writePage } from './page.mjs';

const here = import.meta.dirname;
const dist = path.join(here, 'dist');
// Built beside dist/ and swapped in, so that a failed build leaves the last good one.
const staging = path.join(dist, `.build-${process.pid}`);
const { values: flags } = parseArgs({ options: { best: { type: 'boolean' } } });

const shared = {
  absWorkingDir: here,
  bundle: true,
  minify: true,
  metafile: true,
  target: ['chrome100', 'firefox115', 'safari16'],
  logLevel: 'warning',
};
const define = (values) => Object.fromEntries(Object.entries(values).map(([name, value]) => [name, JSON.stringify(value)]));

const bundleApp = () =>
  esbuild.build({
    ...shared,
    entryPoints: { app: 'index.js', page: 'page.css' },
    outdir: path.join(staging, 'assets'),
    entryNames: '[name]-[hash]',
    publicPath: '/app/assets',
    format: 'esm',
    splitting: true,
    jsx: 'automatic',
    loader: { '.js': 'jsx', '.png': 'file', '.ttf': 'file', '.woff2': 'file' },
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.js', '.mjs', '.json'],
    mainFields: ['browser', 'module', 'main'],
    define: { ...define({ ...buildSettings, __DEV__: false, 'process.env.NODE_ENV': 'production' }), global: 'globalThis' },
  });

const bundleServiceWorker = (files) =>
  esbuild.build({
    ...shared,
    entryPoints: ['serviceWorker.js'],
    outfile: path.join(staging, 'serviceWorker.js'),
    define: define({ 'self.APP_FILES': files, 'process.env.NODE_ENV': 'production' }),
  });

async function compress(file) {
  const bytes = await readFile(file);
  const [brotli, gzip] = await Promise.all([
    promisify(zlib.brotliCompress)(bytes, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: flags.best ? 11 : 10 } }),
    promisify(zlib.gzip)(bytes),
  ]);
  await Promise.all([writeFile(`${file}.br`, brotli), writeFile(`${file}.gz`, gzip)]);
}

const filesIn = async (folder) =>
  (await readdir(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));

async function listForOffline() {
  const entries = (await filesIn(staging)).sort().map(async (file) => ({
    url: path.relative(staging, file).replaceAll(path.sep, '/'),
    // An asset's name holds its hash. Given a revision too, the worker would download it again past the browser's cache.
    revision: path.basename(path.dirname(file)) === 'assets' ? null : hash('sha256', await readFile(file)),
  }));
  return Promise.all(entries);
}

// The server reads these into the page's content security policy.
function writeOutsideOrigins() {
  const dsn = buildSettings['process.env.TEAMCASE_SENTRY_DSN'];
  return writeFile(path.join(staging, 'origins.json'), JSON.stringify(dsn ? [new URL(dsn).origin] : []));
}

async function publish() {
  for (const name of await readdir(dist)) if (!name.startsWith('.')) await rm(path.join(dist, name), { recursive: true });
  for (const name of await readdir(staging)) await rename(path.join(staging, name), path.join(dist, name));
}

try {
  await mkdir(staging, { recursive: true });
  const { metafile } = await bundleApp();
  await writePage(staging, metafile);
  await bundleServiceWorker(await listForOffline());
  await writeOutsideOrigins();
  await Promise.all((await filesIn(staging)).filter((file) => /\.(js|css|ttf)$/.test(file)).map(compress));
  await publish();
} finally {
  await rm(staging, { recursive: true, force: true });
}
