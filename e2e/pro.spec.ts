import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support/fixtures';

const DAY = 24 * 60 * 60 * 1000;

const cached = (page: Page) => page.evaluate(() => JSON.parse(localStorage.entitlement ?? '{}').value);

async function buyYearly(page: Page) {
  await page.getByTestId('offer-yearly').click();
  await page.getByTestId('purchase').click();
  await expect(page).not.toHaveURL('/pro');
}

async function expectLongRange(page: Page, state: 'open' | 'locked') {
  await page.getByTestId('range-30d').click();
  if (state === 'locked') await expect(page).toHaveURL('/pro');
  else await expect(page.getByTestId('range-30d')).toBeChecked();
}

test('acceptance 9: Purchase', async ({ page }) => {
  await page.goto('/metric/processor');
  await expectLongRange(page, 'locked');
  await expect(page.getByText('no charge')).toBeVisible();
  await buyYearly(page);
  await expect(page).toHaveURL(/\/metric\/processor/);
  await expectLongRange(page, 'open');
});

test('acceptance 10: Restore', async ({ page }) => {
  await page.goto('/pro');
  await page.getByTestId('restore').click();
  await expect(page.getByRole('alert')).toContainText('no purchase to restore');
  await buyYearly(page);

  await page.evaluate(() => localStorage.clear());
  await page.goto('/metric/processor');
  await expectLongRange(page, 'locked');
  await page.getByTestId('restore').click();
  await expectLongRange(page, 'open');
  expect(await cached(page)).toMatchObject({ isPro: true, productType: 'yearly' });
});

test('acceptance 11: Offline entitlement', async ({ page }) => {
  await page.goto('/pro');
  await buyYearly(page);
  // The sandbox store's account is a cookie, so this puts the store out of reach.
  await page.addInitScript(() =>
    Object.defineProperty(document, 'cookie', {
      get() {
        throw new DOMException('Blocked', 'SecurityError');
      },
    }),
  );
  await page.reload();
  const { verifiedAt } = await cached(page);

  await page.clock.setSystemTime(verifiedAt + 3 * DAY);
  await page.goto('/metric/processor');
  await expectLongRange(page, 'open');
  expect(await cached(page)).toMatchObject({ verifiedAt });

  await page.clock.setSystemTime(verifiedAt + 8 * DAY);
  await page.goto('/metric/processor');
  await expectLongRange(page, 'locked');
  await page.getByTestId('restore').click();
  await expect(page.getByRole('alert')).toContainText('could not be reached');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Become Pro is accessible in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/pro');
    await expect(page.getByTestId('offer-yearly')).toBeChecked();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Privacy' }).click();
    await expect(page.getByText('Your data stays with you')).toBeVisible();
    await expectAccessible(page);
  });
}
