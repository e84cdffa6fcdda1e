import type { BrowserContext, Page } from '@playwright/test';

import { memoryDatabase } from '../../src/features/database/testing/memory-database';

/** Lets a test reach SQLite's worker, and tells `window.onStatement` what is sent to it. Call it before a launch. */
export async function watchDatabase(context: BrowserContext) {
  await context.addInitScript(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      // The first transaction shows that the file is open.
      if (message.data.source === 'COMMIT')
        window.sqlite = { worker: this, id: message.data.nativeDatabaseId };
      post.call(this, message);
      if (message.data.source) window.onStatement?.(message.data.source);
    };
  });
}

/** Sends one of expo-sqlite's own messages to the open database. Bytes come back in base 64. */
export function askWorker(page: Page, type: string, data = {}) {
  return page.evaluate(
    async ([type, data]) => {
      const { worker, id: nativeDatabaseId } = window.sqlite;
      const id = -Math.random();
      worker.postMessage({ type, id, data: { nativeDatabaseId, ...data } });
      const result = await new Promise((resolve) =>
        worker.addEventListener('message', (event) => event.data.id === id && resolve(event.data.result)),
      );
      if (!(result instanceof Uint8Array)) return result;
      return btoa(Array.from(result, (byte) => String.fromCharCode(byte)).join(''));
    },
    [type, data],
  );
}

/** Sends the app to the background, where it saves what is pending, or brings it back. */
export function setHidden(page: Page, hidden: boolean) {
  return page.evaluate((hidden) => {
    Object.defineProperties(document, {
      hidden: { value: hidden, configurable: true },
      visibilityState: { value: hidden ? 'hidden' : 'visible', configurable: true },
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);
}

/** A copy of the running app's database, taken between transactions. */
export async function copyDatabase(page: Page) {
  await page.waitForFunction(() => window.sqlite);
  for (;;) {
    const [isBusy, base64] = await Promise.all([
      askWorker(page, 'isInTransaction'),
      askWorker(page, 'serialize', { schemaName: 'main' }),
    ]);
    // Two header bytes say that a file has a write-ahead log. The copy has none.
    if (!isBusy && base64) return memoryDatabase(Buffer.from(base64, 'base64').fill(1, 18, 20));
  }
}
