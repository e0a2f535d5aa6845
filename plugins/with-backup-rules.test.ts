import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { ARTICLE_DIRECTORY } from '@/stores/article-cache';
import { IMAGE_DIRECTORY } from '@/stores/stored-images';

const CACHE_DIRECTORIES = [ARTICLE_DIRECTORY, IMAGE_DIRECTORY];

const projectDirectory = mkdtempSync(join(tmpdir(), 'lokdhara-prebuild-'));
const readProjectFile = (path) => readFileSync(join(projectDirectory, path), 'utf8');

// Prebuild only writes the native projects' files, so it needs neither platform's tools.
beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  execFileSync(
    'npx',
    ['expo', 'prebuild', '--no-install', '--template', resolve('node_modules/expo/template.tgz')],
    { cwd: projectDirectory, env: { ...process.env, EXPO_OFFLINE: '1' }, stdio: 'pipe' },
  );
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

it.each([
  ['fullBackupContent', 'backup_rules'],
  ['dataExtractionRules', 'data_extraction_rules'],
])('excludes only the cache directories through android:%s', (attribute, resourceName) => {
  const rules = readProjectFile(`android/app/src/main/res/xml/${resourceName}.xml`);
  const matches = rules.matchAll(/<exclude domain="file" path="(\w+)"/g);

  expect(Array.from(matches, (match) => match[1])).toEqual(CACHE_DIRECTORIES);
  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(
    `android:${attribute}="@xml/${resourceName}"`,
  );
});

it('adds the exclusion of the cache directories to the iOS launch', () => {
  expect(readProjectFile('ios/Lokdhara/AppDelegate.swift')).toContain(
    `for name in ${JSON.stringify(CACHE_DIRECTORIES)}`,
  );
});

it('keeps settings and indexes in the iOS backup', () => {
  expect(readProjectFile('ios/Lokdhara/Info.plist')).toMatch(
    /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
  );
});
