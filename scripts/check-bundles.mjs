// Exports the Android and iOS production bundles, and checks their modules and sizes.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'build/export';
const ANDROID_BYTE_LIMITS = { bytecode: 6_000_000, assets: 4_000_000 };

// The Hermes compiler has no build for Linux on Arm.
const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...(hasBytecode ? [] : ['--no-bytecode']),
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example' },
  },
);

const { fileMetadata } = readOutputJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readOutputJson(`${bundle}.map`);
  if (!sources.includes('/src/register-app.tsx')) {
    reportFailure(
      `The ${platform} source map lacks /src/register-app.tsx; its path format has changed`,
    );
  }
  for (const source of sources.filter((path) => path.startsWith('/dev/'))) {
    reportFailure(`The ${platform} bundle contains ${source}`);
  }

  const byteCounts = {
    bytecode: countBytes([bundle]),
    assets: countBytes([...new Set(assets.map(({ path }) => path))]),
  };
  for (const [name, byteCount] of Object.entries(byteCounts)) {
    console.log(`${platform} ${name}: ${(byteCount / 1e6).toFixed(2)} MB`);
    if (platform === 'android' && byteCount > ANDROID_BYTE_LIMITS[name]) {
      reportFailure(
        `android ${name} is ${byteCount} bytes; the limit is ${ANDROID_BYTE_LIMITS[name]}`,
      );
    }
  }
}

/** @param {string} path */
function readOutputJson(path) {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'));
}

/** @param {string[]} paths */
function countBytes(paths) {
  return paths.reduce((total, path) => total + statSync(`${OUTPUT_DIRECTORY}/${path}`).size, 0);
}

/** @param {string} message */
function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}
