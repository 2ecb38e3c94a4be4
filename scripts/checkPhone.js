// All that can be checked of the phone apps without an SDK: autolinking, codegen, both bundles and their compilation for Hermes.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const output = mkdtempSync(join(tmpdir(), 'teamcase-phone-'));
const hermesFolder = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform];
const hermesc = resolve('node_modules/hermes-compiler/hermesc', hermesFolder, 'hermesc');
const cli = resolve('node_modules/react-native/cli.js');

const reactNative = (...args) =>
  execFileSync(process.execPath, [cli, ...args], { cwd: 'app', encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(reactNative('config'));
  assert.equal(project.android.packageName, 'com.teamcase');
  assert.equal(project.ios.xcodeProject.name.split('.')[0], 'TeamCase');

  const { dependencies: declared } = JSON.parse(readFileSync('app/package.json'));
  const hasNativeCode = (name) => statSync(join('node_modules', name, 'android/build.gradle'), { throwIfNoEntry: false });
  const libraries = Object.keys(declared).filter(hasNativeCode);
  for (const name of libraries) {
    assert(dependencies[name]?.platforms.android, `${name} is not linked on Android.`);
    assert(dependencies[name]?.platforms.ios, `${name} is not linked on iOS.`);
  }
  console.log(`Autolinking finds ${libraries.length} native libraries on both platforms.`);
}

function checkResizerPatch() {
  const podspec = readFileSync('node_modules/@bam.tech/react-native-image-resizer/react-native-image-resizer.podspec', 'utf8');
  assert.doesNotMatch(podspec, /RCT-Folly|AssetsLibrary/, 'The image resizer is not patched. Run `npx patch-package`.');
}

function checkPlatform(platform) {
  const generated = join(output, `codegen-${platform}`);
  reactNative('codegen', '--platform', platform, '--outputPath', generated);
  const specs = readdirSync(generated, { recursive: true }).filter((file) => /\.(h|java)$/.test(file));
  assert(specs.length > 0, `Codegen wrote nothing for ${platform}.`);

  const bundle = join(output, `${platform}.js`);
  const bytecode = join(output, `${platform}.hbc`);
  reactNative('bundle', '--platform', platform, '--dev=false', '--minify=false', '--entry-file=index.js', '--bundle-output', bundle);
  execFileSync(hermesc, ['-O0', '-w', '-emit-binary', '-out', bytecode, bundle], { stdio: 'inherit' });
  console.log(`${platform}: codegen wrote ${specs.length} specs, and the bundle compiles for Hermes.`);
}

try {
  checkAutolinking();
  checkResizerPatch();
  checkPlatform('android');
  checkPlatform('ios');
} finally {
  rmSync(output, { recursive: true, force: true });
}
