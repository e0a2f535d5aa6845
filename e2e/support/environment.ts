import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

const developmentEnvironment: Record<string, string | undefined> = {
  ...parseEnv(readFileSync('dev/development.env', 'utf8')),
  ...process.env,
};

/** The tests use this port and the next three, so they can run beside `npm run dev`. */
export const APP_PORT = Number(developmentEnvironment.DEV_PORT ?? 8081) + 10;

export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${APP_PORT + 1}`;
export const STAND_IN_URL = `http://127.0.0.1:${APP_PORT + 2}`;
export const PUBLISH_TOKEN = developmentEnvironment.PUBLISH_TOKEN;

const databaseUrl = new URL(String(developmentEnvironment.DATABASE_URL));
databaseUrl.pathname += '_e2e';

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  DEV_HOST: '127.0.0.1',
  DEV_PORT: String(APP_PORT),
};

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}
