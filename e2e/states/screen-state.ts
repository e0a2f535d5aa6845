import type { Page } from '@playwright/test';
import { I18n } from 'i18n-js';

import type { Language } from '@/domain/language';
import { en } from '@/locales/en';
import { hi } from '@/locales/hi';
import type { Translate, TranslationKey } from '@/locales/use-translation';

import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import type { Newsroom } from '../support/newsroom';
import type { Phone } from '../support/phone';

type Fixtures = { page: Page; phone: Phone; newsroom: Newsroom };

export type StateContext = Fixtures & {
  lang: Language;
  t: Translate;
  /** Phone.launchApp with the language already set. */
  launchApp: Phone['launchApp'];
};

export type ScreenState = {
  name: string;
  /** Also captured at the narrow and the wide size. */
  isMain?: boolean;
  /** Brings the app into the state, and resolves once it is on screen. */
  show: (context: StateContext) => Promise<void>;
};

const i18n = new I18n({ en, hi });

/** Long enough for the app's fades and slides to end. */
const ANIMATION_DURATION_MS = 500;

export async function showState(
  state: ScreenState,
  lang: Language,
  fixtures: Fixtures,
): Promise<void> {
  await state.show({
    ...fixtures,
    lang,
    t: (key, values) => i18n.t(key, { ...values, locale: lang }),
    launchApp: (path, options) =>
      fixtures.phone.launchApp(path, { ...options, settings: { lang, ...options?.settings } }),
  });
  await waitForLayout(fixtures.page);
}

export async function waitForLayout(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** Matches the API route at `path`, whatever the query, for `page.route`. */
export function matchApiPath(path: string | RegExp): (url: URL) => boolean {
  return ({ origin, pathname }) =>
    origin === API_URL && (typeof path === 'string' ? pathname === path : path.test(pathname));
}

export async function pressButton({ page, t }: StateContext, key: TranslationKey): Promise<void> {
  await page
    .getByRole('button', { name: t(key) })
    .first()
    .click();
}

/** The timeout covers a stream that has to stall or fail first. */
export async function expectText({ page, t }: StateContext, key: TranslationKey): Promise<void> {
  await expect(page.getByText(t(key)).first()).toBeVisible({ timeout: 30_000 });
}

/** The screen at `path` while the requests that match `isPendingUrl` get no reply. */
export function createSkeletonState(
  name: string,
  path: string,
  isPendingUrl: (url: URL) => boolean,
): ScreenState {
  return {
    name,
    async show({ page, launchApp }) {
      await page.route(isPendingUrl, () => undefined);
      await launchApp(path);
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  };
}
