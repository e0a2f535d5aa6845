import type { APIRequestContext } from '@playwright/test';

import { API_URL, PUBLISH_TOKEN, STAND_IN_URL } from './environment';

type Fault = { pathPrefix: string; delayMs?: number; status?: number };

/** `maxRetries` covers only ECONNRESET: the server may close an idle connection as it is reused. */
const REQUEST_OPTIONS = { failOnStatusCode: true, maxRetries: 2 };
const PUBLISH_OPTIONS = {
  ...REQUEST_OPTIONS,
  headers: { Authorization: `Bearer ${PUBLISH_TOKEN}` },
};

/** The server side of a test: public routes, publish routes and fault switches. */
export class Newsroom {
  private readonly publishedPaths = new Set<string>();

  constructor(private readonly request: APIRequestContext) {}

  async getJson<Body>(path: string): Promise<Body> {
    const response = await this.request.get(API_URL + path, REQUEST_OPTIONS);
    return response.json();
  }

  /** `path` is relative to /publish, such as `/articles/flood`. */
  async publishItem(path: string, data: object): Promise<void> {
    await this.request.put(`${API_URL}/publish${path}`, { ...PUBLISH_OPTIONS, data });
    if (/^\/(articles|videos|social)\//.test(path)) this.publishedPaths.add(path);
  }

  async withdrawItem(path: string): Promise<void> {
    await this.request.delete(`${API_URL}/publish${path}`, PUBLISH_OPTIONS);
  }

  async setFault(fault: Fault, serverUrl = API_URL): Promise<void> {
    await this.request.put(`${serverUrl}/_dev/faults`, { ...REQUEST_OPTIONS, data: fault });
  }

  async clearFaults(): Promise<void> {
    for (const serverUrl of [API_URL, STAND_IN_URL])
      await this.request.delete(`${serverUrl}/_dev/faults`, REQUEST_OPTIONS);
  }

  async undoChanges(): Promise<void> {
    await this.clearFaults();
    for (const path of this.publishedPaths) await this.withdrawItem(path);
  }
}
