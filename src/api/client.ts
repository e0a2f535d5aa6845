import createClient, { type Client } from 'openapi-fetch';

import { HttpError, NetworkError } from './errors';
import type { paths } from './schema';
import { type FetchFunction, type Reply, sendRequest } from './send-request';

type RequestOutcome = {
  isAnswered: boolean;
  /** Null unless the request succeeded: an error page can be a proxy's, with its own clock. */
  serverTime: number | null;
};

export type ApiClient = Client<paths> & {
  /** Makes a root-relative path from a reply absolute. An absolute URL is returned unchanged. */
  resolveUrl: (pathOrUrl: string) => string;
  /** Calls `listener` after each request that was not cancelled. Returns the unsubscribe function. */
  addOutcomeListener: (listener: (outcome: RequestOutcome) => void) => () => void;
};

/** Creates the app's HTTP client. Its methods reject with NetworkError or HttpError. */
export function createApiClient(apiUrl: string, fetchFunction: FetchFunction = fetch): ApiClient {
  const baseUrl = apiUrl.replace(/\/+$/, '');
  const listeners = new Set<(outcome: RequestOutcome) => void>();

  function emitOutcome(outcome: RequestOutcome): void {
    listeners.forEach((listener) => listener(outcome));
  }

  async function fetchResponse(request: Request): Promise<Response> {
    try {
      const { status, headers, text } = await sendWithRetry(fetchFunction, request);
      emitOutcome({ isAnswered: true, serverTime: parseServerTime(headers) });
      return new Response(text || null, { status, headers });
    } catch (error) {
      if (!request.signal.aborted) {
        emitOutcome({ isAnswered: error instanceof HttpError, serverTime: null });
      }
      throw error;
    }
  }

  return {
    ...createClient<paths>({ baseUrl, fetch: fetchResponse }),
    resolveUrl: (pathOrUrl) => (pathOrUrl.startsWith('/') ? baseUrl + pathOrUrl : pathOrUrl),
    addOutcomeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Returns the body of a request's reply: `await getData(api.GET('/config'))`. */
export async function getData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request;
  if (data === undefined) throw new NetworkError('The reply has an empty body, expected JSON');
  return data;
}

/** Returns a reply's Date header in epoch milliseconds. */
export function parseServerTime(headers: Headers): number | null {
  return Date.parse(headers.get('Date') ?? '') || null;
}

/** A read is retried once after a network failure or a 5xx reply. A write is never retried. */
async function sendWithRetry(fetchFunction: FetchFunction, request: Request): Promise<Reply> {
  try {
    return await sendRequest(fetchFunction, request);
  } catch (error) {
    const isClientError = error instanceof HttpError && error.status < 500;
    if (request.method !== 'GET' || request.signal.aborted || isClientError) throw error;
    return sendRequest(fetchFunction, request);
  }
}
