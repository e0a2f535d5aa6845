// Runs the server's Python interpreter in server/ with this script's arguments.
import { spawn } from 'node:child_process';

import { findServerProgram, SERVER_DIRECTORY } from './server-python.mjs';

const child = spawn(findServerProgram('python'), process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
process.on('SIGINT', () => child.kill('SIGINT'));
process.on('SIGTERM', () => child.kill('SIGTERM'));
child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
