import { LANGUAGES } from '@/domain/language';

import { SCREEN_STATES } from './states';
import { showState, waitForLayout } from './states/screen-state';
import { test } from './support/fixtures';

const OUTPUT_DIRECTORY = 'build/screenshots';
const OTHER_VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 820, height: 1180 },
];

for (const state of SCREEN_STATES) {
  for (const lang of LANGUAGES) {
    test(`${state.name} ${lang}`, async ({ page, phone, newsroom }) => {
      await showState(state, lang, { page, phone, newsroom });
      await captureBothThemes(page, `${state.name}-${lang}`);

      for (const viewport of state.isMain ? OTHER_VIEWPORTS : []) {
        await page.setViewportSize(viewport);
        await waitForLayout(page);
        await captureBothThemes(page, `${state.name}-${lang}`);
      }
    });
  }
}

async function captureBothThemes(page, name) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 })),
    );
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${page.viewportSize().width}/${name}-${colorScheme}.png`,
    });
  }
}
