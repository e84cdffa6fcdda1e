import { chromium } from '@playwright/test';

import { launchOptions } from './support/browser';
import { copyDatabase, setHidden, watchDatabase } from './support/database';
import { expect, test } from './support/fixtures';

const KILLS = 20;
const BYTES_A_ROUND = 1_000_000;
/** A transaction is cut at each of these in turn. */
const CUTS = ['INTO runs', 'INTO rollups', 'INTO facts', 'INTO usage_buckets', 'COMMIT'];

/** Opens the app in a browser whose profile outlasts it. */
async function open({ url }) {
  const context = await chromium.launchPersistentContext(test.info().outputPath('profile'), launchOptions);
  await watchDatabase(context);
  const page = context.pages()[0];
  // The smallest screen starts soonest, and records like any other.
  await page.goto(`${url}/privacy`, { waitUntil: 'commit' });
  return { context, page };
}

/** Kills the browser as it sends a statement that holds `cut`, and gives the time of that. */
async function killAt(page, cut, provoke = async () => {}) {
  const session = await page.context().browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const reached = page.waitForEvent('console', (message) => message.text().startsWith('cut '));
  await page.evaluate((cut) => {
    window.onStatement = (statement) => {
      if (!statement.includes(cut)) return;
      console.log(`cut ${Date.now()}`);
      // The worker goes on with this statement, and is never sent the next.
      for (;;);
    };
  }, cut);
  provoke().catch(() => {});
  const cutAt = Number((await reached).text().slice('cut '.length));
  const closed = page.context().waitForEvent('close');
  // Playwright gives each browser a process group of its own.
  process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
  await closed;
  return cutAt;
}

test('a browser killed with a whole batch unwritten loses at most 10 samples of 1 s', async ({ helper }) => {
  const { page } = await open(helper);
  const lastSample = async (tab) =>
    (await (await copyDatabase(tab)).all('SELECT max(at) AS at FROM runs'))[0].at;
  await expect.poll(() => lastSample(page)).not.toBeNull();
  const cutAt = await killAt(page, 'INTO runs');

  const next = await open(helper);
  const lostMs = cutAt - (await lastSample(next.page));
  await next.context.close();
  expect(Math.floor(lostMs / 1000)).toBeLessThanOrEqual(10);
});

test('a browser killed mid-write 20 times loses nothing that was saved, and doubles nothing', async ({
  helper,
  machine,
}) => {
  test.setTimeout(400_000);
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
    const { page } = await open(helper);
    expect(await memorySamples(await copyDatabase(page))).toBeGreaterThanOrEqual(savedSamples);
    const before = savedSamples;
    await saveUntil(page, async (database) => {
      savedSamples = await memorySamples(database);
      return savedSamples > before && (await database.all('SELECT * FROM usage_state')).length > 0;
    });

    machine.setInterface('eth0', { rxBytes: (round + 1) * BYTES_A_ROUND, txBytes: BYTES_A_ROUND });
    await killAt(page, CUTS[round % CUTS.length], async () => {
      for (let hidden = false; ; hidden = !hidden) {
        await setHidden(page, hidden);
        await page.waitForTimeout(100);
      }
    });
  }

  const { context, page } = await open(helper);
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
