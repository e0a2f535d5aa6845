import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../server', import.meta.url));

/**
 * Returns the path of a program in server/.venv, or exits with the command that installs it.
 * @param {string} programName
 * @returns {string}
 */
export function findServerProgram(programName) {
  const programPath = `${SERVER_DIRECTORY}/.venv/bin/${programName}`;
  if (!existsSync(programPath)) {
    console.error('server/.venv is missing. Run: poetry -C server install');
    process.exit(1);
  }
  return programPath;
}
