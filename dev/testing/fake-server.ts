import type { FetchFunction } from '@/api/send-request';
import type { Article } from '@/api/types';

import { createPage } from './factories';

export type FakeRequest = {
  method: string;
  path: string;
  query: Record<string, string>;
  body: unknown;
};

/** `body` is sent as JSON. `isDropped` fails the request as a lost connection does. */
export type FakeResponse = {
  status?: number;
  body?: unknown;
  headers?: Record<string, string>;
  delayMs?: number;
  isDropped?: boolean;
};

type Responder = FakeResponse | ((request: FakeRequest) => FakeResponse);

export const API_URL = 'https://api.example';
const PAGE_SIZE = 20;

/** Answers the real HTTP client's requests from memory. A route without a response gives 404. */
export class FakeServer {
  isReachable = true;
  /** The server's clock minus the phone's. */
  clockOffsetMs = 0;
  private readonly requests: FakeRequest[] = [];
  private readonly respondersByRoute = new Map<string, Responder>();

  constructor() {
    for (const path of ['/categories', '/most-read', '/withdrawals'])
      this.setResponse(path, { body: [] });
    this.setResponse('/health', { body: {} });
    this.setArticles([]);
  }

  /** `route` is a path for GET, or a method and a path: `POST /feedback`. */
  setResponse(route: string, responder: Responder): void {
    this.respondersByRoute.set(route, responder);
  }

  /** Serves `articles`, in their order, from the list, detail and read-count routes. */
  setArticles(articles: Article[]): void {
    this.setPagedItems('/articles', articles);
    for (const { id } of articles) this.setResponse(`POST /articles/${id}/reads`, { status: 204 });
  }

  /** Serves `items` from the list route at `path`, and each one from `path`/{id}. */
  setPagedItems(path: string, items: Pick<Article, 'id' | 'lang' | 'categoryId'>[]): void {
    this.setResponse(path, ({ query }) => {
      const matches = items.filter(
        ({ lang, categoryId }) =>
          lang === query.lang && (query.category ?? categoryId) === categoryId,
      );
      const start = matches.findIndex(({ id }) => id === query.before) + 1;
      const pageItems = matches.slice(start, start + PAGE_SIZE);
      return {
        body: createPage(
          pageItems,
          start + PAGE_SIZE < matches.length ? pageItems.at(-1)?.id : null,
        ),
      };
    });
    for (const item of items) this.setResponse(`${path}/${item.id}`, { body: item });
  }

  /** Returns the requests that reached `route`, or all of them without it. */
  getRequests(route?: string): FakeRequest[] {
    return this.requests.filter((request) => route === undefined || getRoute(request) === route);
  }

  readonly fetch: FetchFunction = async (httpRequest, { signal }) => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const url = new URL(httpRequest.url);
    const text = httpRequest.method === 'GET' ? '' : await httpRequest.text();
    const request = {
      method: httpRequest.method,
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      body: text ? JSON.parse(text) : undefined,
    };
    this.requests.push(request);

    const responder = this.respondersByRoute.get(getRoute(request)) ?? { status: 404 };
    const {
      status = 200,
      body,
      headers,
      delayMs,
      isDropped,
    } = typeof responder === 'function' ? responder(request) : responder;
    if (delayMs) await waitUnlessAborted(delayMs, signal);
    if (isDropped) throw new TypeError('Network request failed');
    return new Response(body === undefined ? null : JSON.stringify(body), {
      status,
      headers: {
        'Content-Type': 'application/json',
        Date: new Date(Date.now() + this.clockOffsetMs).toUTCString(),
        ...headers,
      },
    });
  };
}

function getRoute({ method, path }: FakeRequest): string {
  return method === 'GET' ? path : `${method} ${path}`;
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}
