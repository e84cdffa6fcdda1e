import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

import { startHelper, type RunningHelper } from './helper';
import { createMachine, type Machine } from './machine';

/** `machine` is a made-up /proc and /sys that `helper` reads. Relative URLs go to that helper. */
export const test = base.extend<{ machine: Machine; helper: RunningHelper }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  machine: async ({}, use) => {
    const machine = createMachine();
    await use(machine);
    machine.dispose();
  },
  helper: async ({ machine }, use) => {
    const helper = await startHelper({ root: machine.root });
    await use(helper);
    await helper.stop();
  },
  baseURL: ({ helper }, use) => use(helper.url),
});

export { expect };

/** Stores preferences for the app's next launch, unless the page already has its own. */
export async function presetPreferences(page: Page, preferences: Record<string, unknown>) {
  await page.addInitScript((entries) => {
    for (const [key, value] of entries) {
      localStorage[`preferences/${key}`] ??= JSON.stringify({ format: 1, updatedAt: 1, value });
    }
  }, Object.entries(preferences));
}

export async function expectAccessible(page: Page) {
  // Text that is still fading in has too little contrast.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) => playState !== 'running' || effect.getTiming().iterations === Infinity,
      ),
  );
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => [id, nodes.map((node) => node.html)])).toEqual([]);
}
