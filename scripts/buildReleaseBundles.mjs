// Runs the steps of a release build that need no Android SDK or Xcode, and checks their output.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/release';
/** The `.invalid` domain never resolves; these bundles are checked, not installed. */
const API_URL = process.env.MUSAHI_API_URL ?? 'https://musahi.invalid';
const DEV_SOURCE_PATTERN = /^(dev|e2e|server|test)\/|^src\/.*\.test\.|\/react-native-web\//;
const DEV_DATA_PATTERN =
  /["']123456["']|010-?0000-?(000[12]|[12]0\d\d)|WRK(234|567)|dev-integration-key|localhost:3000/;
const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runReactNative(command, options) {
  const args = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', command, ...args], {
    env: { ...process.env, MUSAHI_API_URL: API_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function assertReleaseContent(bundlePath) {
  const bundle = readFileSync(bundlePath, 'utf8');
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devSources = sources
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(source => DEV_SOURCE_PATTERN.test(source));
  const devContent = [...devSources, ...(bundle.match(DEV_DATA_PATTERN)?.slice(0, 1) ?? [])];
  if (devContent.length > 0) {
    throw new Error(`${bundlePath} contains dev code or data: ${devContent.join(', ')}`);
  }
  if (!bundle.includes(API_URL)) {
    throw new Error(`${bundlePath} does not contain MUSAHI_API_URL (${API_URL})`);
  }
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath) {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`;
  const bytecodePath = `${bundlePath}.hbc`;
  // A source map moves the debug information out of the bytecode, as in a native release build.
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  execFileSync(compilerPath, [...flags, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
  return statSync(bytecodePath).size;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const platform of ['android', 'ios']) {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(platformDirectory, 'index.bundle');
  mkdirSync(platformDirectory, { recursive: true });
  runReactNative('bundle', {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': platformDirectory,
  });
  assertReleaseContent(bundlePath);
  const megabyteCount = compileBytecode(bundlePath) / 1e6;
  runReactNative('codegen', { platform, outputPath: path.join(platformDirectory, 'codegen') });
  console.log(`${platform}: ${megabyteCount.toFixed(2)} MB of Hermes bytecode`);
}
