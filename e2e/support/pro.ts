import type { Page } from '@playwright/test';

/** Sets the sandbox store's side: what it sold, `none` for a lapse, or `unreachable`. */
export async function setStoreAccount(page: Page, value: string) {
  await page.context().addCookies([{ name: 'sandbox-purchases', value, domain: '127.0.0.1', path: '/' }]);
}

/** The app's next launch has Pro, as if the yearly plan had been bought. */
export async function presetPro(page: Page) {
  await setStoreAccount(page, 'yearly');
  await page.addInitScript(() => {
    const value = { isPro: true, productType: 'yearly', expiresAt: null, verifiedAt: Date.now() };
    localStorage.entitlement ??= JSON.stringify({ format: 1, updatedAt: value.verifiedAt, value });
  });
}
