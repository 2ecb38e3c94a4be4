// Installs the package outside the checkout, as an operator would, and uses it. `npm run test:package` runs this.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, realpathSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { pdf } from '../media/samples.js';
import { textOfPdf } from '../support/pdfText.js';
import { send } from '../support/people.js';
import { spawnTeamcase, startServerProcess } from '../support/serverProcess.js';
import { upload, withThumbnail } from '../support/uploads.js';
import { fillOrganisation, newPath } from './support.js';

const checkout = path.resolve(import.meta.dirname, '../../..');

// `npm run` leaves its own settings in the environment, and an operator's shell has none of them.
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !name.startsWith('npm_')));
const npm = (cwd, ...args) => execFileSync('npm', [...args, '--no-audit', '--no-fund'], { cwd, env, stdio: 'pipe' });

function newFolder() {
  const folder = newPath();
  mkdirSync(folder);
  return folder;
}

async function installAndUse(t, source) {
  const prefix = newFolder();
  npm(prefix, 'install', '--global', '--prefix', prefix, source);
  const command = path.join(prefix, 'bin/teamcase');
  const installed = readdirSync(prefix, { recursive: true }).filter((file) => /node_modules.(react-native|metro|esbuild|jest)$/.test(file));
  assert.deepEqual(installed, [], 'The phone toolchain is not installed.');
  assert.match(String(execFileSync(command, ['--version'])), /^\d+\.\d+\.\d+/);

  const options = { program: realpathSync(command) };
  const settings = { DATA_DIR: newPath(), MASTER_KEY_FILE: newPath() };
  const server = await startServerProcess(settings, options);
  t.after(() => server.stop());
  assert(existsSync(settings.MASTER_KEY_FILE));

  const [, script] = /<script type="module" src="([^"]+)"/.exec((await send(server, 'GET', '/app/')).body);
  assert.match(String((await send(server, 'GET', script)).body), /create your first case/);

  const { owner } = await fillOrganisation(server);
  const { id } = await owner.post('/cases', { title: 'Installed', description: 'Утечка 漏水 누수 تسرب דליפה น้ำรั่ว रिसाव' });
  await withThumbnail(owner, await upload(owner, id, 'plan.pdf', pdf()));
  const { url } = await owner.post(`/cases/${id}/share-links`, { lifetime: '1h', includeMedia: true });
  assert.match(String((await send(server, 'GET', url)).body), /Installed/);
  const report = (await send(server, 'GET', (await owner.get(`/cases/${id}/report-url?format=pdf`)).url)).body;
  assert.match(textOfPdf(report), /Installed.*漏水 누수/);
  assert.doesNotMatch(textOfPdf(report), /no font/);

  assert.equal((await server.stop()).status, 0);
  assert.match((await spawnTeamcase(['backup', newPath()], settings, options).finished).output, /Saved \d+ rows/);
}

test('the tarball installs a working server with the browser app', async (t) => {
  const packed = newFolder();
  npm(checkout, 'pack', '--pack-destination', packed);
  await installAndUse(t, path.join(packed, readdirSync(packed)[0]));
});

test('so does a git address', (t) => installAndUse(t, `git+${pathToFileURL(checkout)}`));
