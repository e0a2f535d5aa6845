import { AxeBuilder } from '@axe-core/playwright';

import { SCREEN_STATES } from './states';
import { showState } from './states/screen-state';
import { expect, test } from './support/fixtures';

// Alternating covers both themes and both languages on every screen in one pass.
for (const [index, state] of SCREEN_STATES.entries()) {
  const [lang, colorScheme] = index % 2 === 0 ? ['en', 'light'] : ['hi', 'dark'];

  test(`${state.name} has no serious axe violation`, async ({ page, phone, newsroom }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await showState(state, lang, { page, phone, newsroom });

    const { violations } = await new AxeBuilder({ page }).analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }));
    expect(seriousViolations).toEqual([]);
  });
}
