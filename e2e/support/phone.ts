import type { Locator, Page } from '@playwright/test';

import { CACHE_NAME } from '@/dev/browser/browser-files';
import type { Switches } from '@/dev/browser/switches';
import type { Settings } from '@/domain/settings';

import { APP_URL } from './environment';

type LaunchOptions = Partial<Switches> & {
  settings?: Partial<Settings>;
  /** The state of persisted stores by name. Null leaves a store empty. */
  stores?: Record<string, object | null>;
  /** The content of JSON files in the document directory, by path. */
  files?: Record<string, object>;
};

/** The stored state of a phone on which the app has been opened before. */
const DEFAULT_STORES = { 'alert-explanation': { isPending: false } };

/** What a reader does with the phone around the app. */
export class Phone {
  constructor(private readonly page: Page) {}

  /** Opens the app at `path`. `page.reload()` then restarts it with what it has stored. */
  async launchApp(
    path = '/',
    { settings, stores, files, ...switches }: LaunchOptions = {},
  ): Promise<void> {
    const storeItems = Object.entries({ ...DEFAULT_STORES, settings, ...stores })
      .filter(([, state]) => state)
      .map(([name, state]) => [`lokdhara:${name}`, JSON.stringify({ version: 1, state })]);
    const switchItems = Object.entries(switches).map(([name, value]) => [`dev:${name}`, value]);
    // Storage belongs to an origin, so it is written from a page of that origin without the app.
    await this.page.goto('/metadata.json');
    await this.page.evaluate(
      (items: Record<string, string>) => {
        for (const [key, value] of Object.entries(items)) localStorage[key] ??= value;
      },
      Object.fromEntries([...storeItems, ...switchItems]),
    );
    if (files) await this.writeFiles(files);
    if (switches.network === 'offline') await this.blockRequests();
    await this.page.goto(path);
  }

  /** `offline` blocks every request except those for the app's own bundle. */
  async setNetwork(network: Switches['network']): Promise<void> {
    await this.page.unroute(isRemoteUrl);
    if (network === 'offline') await this.blockRequests();
    await this.page.evaluate((value) => {
      localStorage['dev:network'] = value;
      window.dispatchEvent(new Event('storage'));
    }, network);
  }

  async swipeAcross(locator: Locator, direction: 'left' | 'right'): Promise<void> {
    const box = await locator.boundingBox();
    if (!box) throw new Error(`${locator} is not visible`);
    const getX = (fraction: number) =>
      box.x + box.width * (direction === 'left' ? 1 - fraction : fraction);
    const y = box.y + box.height / 2;
    await this.page.mouse.move(getX(0.1), y);
    await this.page.mouse.down();
    await this.page.mouse.move(getX(0.9), y, { steps: 12 });
    await this.page.mouse.up();
  }

  private async writeFiles(files: Record<string, object>): Promise<void> {
    await this.page.evaluate(
      async ({ cacheName, entries }) => {
        const cache = await caches.open(cacheName);
        for (const [path, content] of entries) await cache.put(`/${path}`, Response.json(content));
      },
      { cacheName: CACHE_NAME, entries: Object.entries(files) },
    );
  }

  private async blockRequests(): Promise<void> {
    await this.page.route(isRemoteUrl, (route) => route.abort('internetdisconnected'));
  }
}

function isRemoteUrl(url: URL): boolean {
  return url.origin !== APP_URL;
}
