// Writes server/openapi.json and the app's API types. With --check, fails if either is outdated.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { findServerProgram, SERVER_DIRECTORY } from './server-python.mjs';

const document = execFileSync(findServerProgram('lokdhara'), ['export-openapi'], {
  cwd: SERVER_DIRECTORY,
  encoding: 'utf8',
});
const contentByPath = {
  'server/openapi.json': document,
  'src/api/schema.ts': COMMENT_HEADER + astToString(await generateTypes(document)),
};

for (const [path, content] of Object.entries(contentByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} differs from the server's routes. Run: npm run api:generate`);
    process.exitCode = 1;
  }
}
