import { HttpError, NetworkError } from './errors';

export type FetchFunction = (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
export type Reply = { status: number; headers: Headers; text: string };

export const REQUEST_TIMEOUT_MS = 10_000;

/** Sends `request` once. Throws NetworkError or HttpError unless the API answers with 2xx. */
export async function sendRequest(fetchFunction: FetchFunction, request: Request): Promise<Reply> {
  const operation = `${request.method} ${request.url}`;
  const reply = await fetchWithTimeout(fetchFunction, request).catch((cause: unknown) => {
    throw new NetworkError(`${operation} got no reply`, { cause });
  });

  if (reply.status >= 400) {
    throw new HttpError(`${operation} returned ${reply.status}`, reply.status, reply.headers);
  }
  const contentType = reply.headers.get('Content-Type');
  if (reply.status === 200 && !contentType?.startsWith('application/json')) {
    throw new NetworkError(`${operation} returned Content-Type ${contentType}, expected JSON`);
  }
  if (reply.status === 200 && !isCompleteJson(reply.text)) {
    throw new NetworkError(`${operation} ended after ${reply.text.length} characters of its body`);
  }
  return reply;
}

/** On Android, `response.text()` resolves with a partial body after a disconnect or an abort. */
function isCompleteJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/** REQUEST_TIMEOUT_MS covers the body too: on 2G a reply can stall after its headers. */
async function fetchWithTimeout(fetchFunction: FetchFunction, request: Request): Promise<Reply> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);
  if (request.signal.aborted) abortRequest();
  try {
    const response = await fetchFunction(request, { signal: controller.signal });
    return { status: response.status, headers: response.headers, text: await response.text() };
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
  }
}
