import type { Page } from '@playwright/test';

import { statusBar } from '../../src/locales/en/status-bar';
import { presetPreferences } from './fixtures';

export const FORTY_KEYS = Object.keys(statusBar.components).slice(0, 40);

export function presetStatusBar(page: Page, keys: string[], displays = ['iconValue']) {
  const items = keys.map((key, index) => ({ key, display: displays[index % displays.length] }));
  return presetPreferences(page, { statusBar: items });
}

export function stripKeys(page: Page) {
  return page
    .locator('[data-testid^="strip-"]:visible')
    .evaluateAll((items) => items.map((item) => item.dataset.testid!.slice('strip-'.length)));
}

/** Presses the mouse on a row's grip, and returns where. */
export async function grab(page: Page, key: string) {
  const grip = page.getByTestId(`grip-${key}`);
  await grip.hover();
  const { x, y, width, height } = (await grip.boundingBox())!;
  await page.mouse.down();
  return { x: x + width / 2, y: y + height / 2 };
}
