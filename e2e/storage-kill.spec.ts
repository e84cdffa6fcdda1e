import { chromium } from '@playwright/test';

import { launchOptions } from './support/browser';
import { copyDatabase, setHidden, watchDatabase } from './support/database';
import { expect, test } from './support/fixtures';

const KILLS = 20;
const BYTES_A_ROUND = 1_000_000;
/** A transaction is cut at each of these in turn. */
const CUTS = ['INTO runs', 'INTO rollups', 'INTO facts', 'INTO usage_buckets', 'COMMIT'];

test('a browser killed mid-write 20 times loses nothing that was saved, and doubles nothing', async ({
  helper,
  machine,
}, info) => {
  test.setTimeout(400_000);
  async function open() {
    const context = await chromium.launchPersistentContext(info.outputPath('profile'), launchOptions);
    await watchDatabase(context);
    const page = context.pages()[0];
    // The smallest screen starts soonest, and records like any other.
    await page.goto(`${helper.url}/privacy`, { waitUntil: 'commit' });
    return { context, page };
  }
  const memorySamples = async (database) =>
    (
      await database.all(
        "SELECT total(count) AS n FROM rollups JOIN series ON id = series WHERE metric = 'ram'",
      )
    )[0].n;
  async function saveUntil(page, isDone) {
    await expect(async () => {
      await setHidden(page, false);
      await setHidden(page, true);
      expect(await isDone(await copyDatabase(page))).toBe(true);
    }).toPass({ intervals: [100] });
  }

  let savedSamples = 0;
  for (let round = 1; round <= KILLS; round++) {
    const { context, page } = await open();
    expect(await memorySamples(await copyDatabase(page))).toBeGreaterThanOrEqual(savedSamples);
    const before = savedSamples;
    await saveUntil(page, async (database) => {
      savedSamples = await memorySamples(database);
      return savedSamples > before && (await database.all('SELECT * FROM usage_state')).length > 0;
    });

    const session = await context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const browserId = processInfo.find(({ type }) => type === 'browser').id;
    machine.setInterface('eth0', { rxBytes: (round + 1) * BYTES_A_ROUND, txBytes: BYTES_A_ROUND });
    const reached = page.waitForEvent('console', (message) => message.text() === 'cut');
    await page.evaluate(
      (cut) => {
        window.onStatement = (statement) => {
          if (!statement.includes(cut)) return;
          console.log('cut');
          // The worker goes on with this statement, and is never sent the next.
          for (;;);
        };
      },
      CUTS[round % CUTS.length],
    );
    void (async () => {
      for (let hidden = false; ; hidden = !hidden) {
        await setHidden(page, hidden);
        await page.waitForTimeout(100);
      }
    })().catch(() => {});
    await reached;
    const closed = context.waitForEvent('close');
    // Playwright gives each browser a process group of its own.
    process.kill(-browserId, 'SIGKILL');
    await closed;
  }

  const { context, page } = await open();
  const moved = "SELECT total(wired_down) AS n FROM usage_buckets WHERE period = 'days'";
  await saveUntil(page, async (database) => (await database.all(moved))[0].n >= KILLS * BYTES_A_ROUND);
  const database = await copyDatabase(page);
  await context.close();

  expect(await database.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await database.all(moved)).toEqual([{ n: KILLS * BYTES_A_ROUND }]);
  expect(await memorySamples(database)).toBeGreaterThanOrEqual(savedSamples);
  const [raw] = await database.all(
    "SELECT group_concat(points) AS numbers FROM runs JOIN series ON id = series WHERE metric = 'ram'",
  );
  expect(raw.numbers.split(',').length / 3).toBe(await memorySamples(database));
});
