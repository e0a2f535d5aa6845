import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { SERVER_ENVIRONMENT } from '../support/environment';

const READY_MESSAGE = 'The server is ready.';

/** Starts the development server on an empty database. Resolves to the stop function. */
export async function startServer(): Promise<() => Promise<unknown>> {
  const server = spawn(process.execPath, ['scripts/run-python.mjs', '-m', 'dev', '--reset'], {
    env: { ...process.env, ...SERVER_ENVIRONMENT, SOURCES_FILE: '', RESPONSE_CACHE_SECONDS: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');
  await new Promise<void>((resolve, reject) => {
    server.stdout.on('data', (output) => {
      if (String(output).includes(READY_MESSAGE)) resolve();
    });
    server.on('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
  });
  return () => {
    server.kill();
    return exit;
  };
}

/** Sends `request` over a real socket. jest-expo replaces the global fetch with a mock. */
export async function fetchOverHttp(request: Request): Promise<Response> {
  const httpRequest = createHttpRequest(request.url, {
    method: request.method,
    headers: Object.fromEntries(request.headers),
    agent: false,
  });
  httpRequest.end(await request.text());
  const [response] = await once(httpRequest, 'response');
  const body = await readText(response);
  return new Response(body || null, { status: response.statusCode, headers: response.headers });
}
