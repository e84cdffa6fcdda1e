import { createHash } from 'node:crypto';

import { DAY, HOUR } from '../src/metrics/time';
import { copyDatabase, setHidden, watchDatabase } from './support/database';
import { expect, expectAccessible, test } from './support/fixtures';
import { historyFile, leaveApp, presetDatabase, presetHistory, readDatabaseFile } from './support/history';

const MEMORY = "series IN (SELECT id FROM series WHERE metric = 'ram')";

test.beforeEach(({ context }) => watchDatabase(context));

/** Has the app save, and gives the memory rollups' totals. */
async function saved(page, where = 'true') {
  await setHidden(page, true);
  await setHidden(page, false);
  const database = await copyDatabase(page);
  const totals = `SELECT total(count) AS count, total(covered) AS covered,
    max(hour * ${HOUR} + last_ms) - min(hour * ${HOUR} + first_ms) AS length FROM rollups WHERE ${MEMORY} AND ${where}`;
  return (await database.all(totals))[0];
}

async function expectRecording(page, where?: string) {
  const { count } = await saved(page, where);
  await expect
    .poll(async () => (await saved(page, where)).count, { intervals: [700], timeout: 30_000 })
    .toBeGreaterThan(count + 1);
}

test('a reload loses no sample', async ({ page, machine }) => {
  await page.goto('/metric/memory');
  await page.waitForFunction(() => window.sqlite);
  machine.setMemory({ available: 4 * 2 ** 30 });
  await expect(page.getByTestId('stat-max')).toHaveText('75%');
  machine.setMemory({});
  await expect(page.getByTestId('reading-ram')).toHaveText('50%');
  await page.reload();
  await page.getByTestId('range-1h').click();
  await expect(page.getByTestId('stat-max')).toHaveText('75%');
  await expect.poll(() => page.evaluate(() => localStorage['history/parked'])).toBeUndefined();
});

test('two tabs take turns, and count nothing twice', async ({ page, context }) => {
  const elsewhere = (tab) => tab.getByRole('heading', { name: 'Open in another tab' });
  await page.goto('/');
  await expectRecording(page);
  const before = await saved(page);

  const second = await context.newPage();
  await second.goto('/metric/memory');
  await expect(elsewhere(page)).toBeVisible();
  await expectRecording(second);
  expect((await saved(second)).count).toBeGreaterThan(before.count);
  await expectAccessible(page);

  await second.evaluate(() => {
    localStorage['preferences/hiddenCards'] = JSON.stringify({ format: 1, updatedAt: 2, value: ['disk'] });
  });
  await page.getByRole('button', { name: 'Use it here' }).click();
  await expect(elsewhere(second)).toBeVisible();
  await expectRecording(page);
  await expect(page.getByTestId('card-disk')).toHaveCount(0);

  await page.close();
  await expect(second.getByTestId('reading-ram')).toHaveText('50%');
  await expect(second).toHaveURL('/metric/memory');
  await expectRecording(second);
  const { covered, length } = await saved(second);
  expect(covered).toBeLessThanOrEqual(length);
});

for (const [fault, message, spoil] of [
  ['a damaged header', 'was damaged', (bytes) => bytes.fill(7, 0, 100)],
  ['damaged pages', 'was damaged', (bytes) => bytes.fill(7, 4 * 4096)],
  ['a newer format', 'is from a newer version', (bytes) => bytes.fill(2, 63, 64)],
] as const) {
  test(`a database with ${fault} is set aside`, async ({ page }) => {
    const bytes = spoil(await historyFile({ shape: 'sparse' }));
    await presetDatabase(page, bytes);
    await page.goto('/');
    await expect(page.getByText(`Saved history ${message}`)).toBeVisible({ timeout: 20_000 });
    await expect(page.getByTestId('value-memory')).toContainText('50');
    await expectRecording(page);
    await page.reload();
    await expectRecording(page);
    await expect(page.getByText('Saved history')).toHaveCount(0);

    await leaveApp(page);
    // The header's page changes if a file was in use before its damage came to light.
    const digest = (file) =>
      createHash('sha1')
        .update(file.subarray(4 * 4096, bytes.length))
        .digest('hex');
    expect(digest(await readDatabaseFile(page))).toBe(digest(bytes));
  });
}

test('with storage full, readings go on and are saved when there is room', async ({ page }) => {
  await page.goto('/');
  await expectRecording(page);
  const [worker] = page.workers();
  await worker.evaluate(() => {
    self.write = FileSystemSyncAccessHandle.prototype.write;
    FileSystemSyncAccessHandle.prototype.write = () => {
      throw new DOMException('No space available for this operation', 'QuotaExceededError');
    };
  });
  const notice = page.getByText('History is not being saved');
  const fullAt = Date.now();
  await expect(notice).toBeVisible({ timeout: 20_000 });
  await expect(page.getByTestId('value-memory')).toContainText('50');

  await worker.evaluate(() => void (FileSystemSyncAccessHandle.prototype.write = self.write));
  const fullFor = Date.now() - fullAt;
  await expectRecording(page);
  await expect(notice).toHaveCount(0);
  await page.reload();
  expect((await saved(page)).covered).toBeGreaterThan(fullFor);
  expect(await (await copyDatabase(page)).all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});

test('with no room for a database at all, the owner is told', async ({ page, context, helper }) => {
  await leaveApp(page, helper.url);
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: helper.url, quotaSize: 1 });
  await page.goto('/');
  await expect(page.getByText('History could not be opened')).toBeVisible();
  await expect(page.getByTestId('value-memory')).toContainText('50');
});

test('in a browser with no file storage, the owner is told', async ({ page }) => {
  await page.route('**/worker-*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: `delete WorkerNavigator.prototype.storage;${await response.text()}`,
    });
  });
  await page.addInitScript(() => delete Navigator.prototype.storage);
  await page.goto('/');
  await expect(page.getByText('History could not be opened')).toBeVisible();
  await expect(page.getByTestId('value-memory')).toContainText('50');
});

test('a clock set seven months ahead and back loses no history', async ({ page }) => {
  const now = Date.now();
  const hour = Math.floor(now / HOUR);
  const older = `hour BETWEEN ${hour - 20 * 24} AND ${hour - 1}`;
  await page.addInitScript(() => {
    const realNow = Date.now;
    Date.now = () => realNow() + Number(localStorage.clockAhead ?? 0);
  });
  const setClock = (ms) => page.evaluate((ms) => (localStorage.clockAhead = ms), ms);
  await presetHistory(page, { shape: 'sparse', now });
  await page.goto('/');
  await expectRecording(page);
  const before = await saved(page, older);
  expect(before.count).toBeGreaterThan(2000);

  await setClock(210 * DAY);
  await page.reload();
  await expectRecording(page, `hour > ${hour + 24}`);
  await setClock(0);
  await expectRecording(page, `hour < ${hour + 24}`);
  expect(await saved(page, older)).toEqual(before);
});
