import type { Page } from '@playwright/test';

/** The app's next launch has Pro, as if the yearly plan had been bought. */
export async function presetPro(page: Page) {
  const account = { name: 'sandbox-purchases', value: 'yearly', domain: '127.0.0.1', path: '/' };
  await page.context().addCookies([account]);
  await page.addInitScript(() => {
    const value = { isPro: true, productType: 'yearly', expiresAt: null, verifiedAt: Date.now() };
    localStorage.entitlement ??= JSON.stringify({ format: 1, updatedAt: value.verifiedAt, value });
  });
}
