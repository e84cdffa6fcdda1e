import { expect, expectAccessible, presetPreferences, test } from './support/fixtures';
import { presetHistory } from './support/history';
import { presetPro } from './support/pro';

const GIB = 1024 ** 3;

test('acceptance 2: Refresh rate', async ({ page, machine }) => {
  machine.runCpu(40);
  await presetPreferences(page, { 'metric.cpu': { refreshSeconds: 5 } });
  await page.goto('/metric/processor');
  const points = async () =>
    (await page.getByTestId('graph-line').getAttribute('d'))!.match(/[ML]/g)?.length ?? 0;
  await expect.poll(points, { timeout: 30_000 }).toBeGreaterThan(1);

  const before = await points();
  await page.waitForTimeout(30_000);
  const added = (await points()) - before;
  expect(added).toBeGreaterThanOrEqual(5);
  expect(added).toBeLessThanOrEqual(7);
  await expect(page.getByTestId('stat-avg')).toHaveText('40%');
});

test('each group shows its readings, and history outlasts the helper', async ({ page, machine, helper }) => {
  machine.runCpu(25);
  machine.setTemperature(54);
  machine.setFans([0, 1820]);
  machine.setBattery({ level: 81, health: 95 });
  machine.setMemory({ available: 4 * GIB });
  machine.setInterface('tun0', { rxBytes: 500, txBytes: 500, type: 'vpn' });

  await page.goto('/metric/memory');
  await expect(page.getByTestId('reading-caption')).toHaveText('12 GiB of 16 GiB');
  await page.goto('/metric/battery');
  await expect(page.getByTestId('battery-health')).toHaveText('95%');
  await page.goto('/metric/fans');
  await expect(page.getByTestId('stat-max')).toHaveText('1820 rpm');
  await page.getByRole('radio', { name: /\b0 rpm/ }).click();
  await expect(page.getByTestId('stat-max')).toHaveText('0 rpm');
  await page.goto('/metric/graphics');
  await expect(page.getByText('Not available on this device')).toBeVisible();
  await page.goto('/metric/network');
  await expect(page.getByTestId('rate-up')).toHaveText('0 B/s');
  await expect(page.getByTestId('interface-tun0')).toContainText('VPN · Not counted');
  await expectAccessible(page);

  await page.goto('/metric/processor?range=1h');
  await expect(page.getByTestId('cpu-temp')).toHaveText('54 °C');
  await expect(page.getByTestId('cores')).toContainText('Core 3');
  await expect(page.getByTestId('reading-cpu')).toHaveText('25%');
  await helper.stop();
  await expect(page.getByText('Helper required')).toBeVisible();
  await expect(page.getByTestId('reading-cpu')).toHaveText('—');
  await expect(page.getByTestId('stat-avg')).toHaveText('25%');
});

test('a month of history can be searched for what slowed the device', async ({ page }) => {
  await presetPro(page);
  await presetHistory(page);
  await page.goto('/metric/processor?range=30d');
  const graph = page.getByTestId('graph');
  const caption = page.getByTestId('reading-caption');
  await expect(page.getByTestId('stat-max')).toHaveText('99%');
  await expect(graph).toHaveAccessibleName(/CPU: lowest \d+%, average \d+%, highest 99%/);

  await page.getByTestId('peak').first().click();
  await expect(page.getByTestId('reading-cpu')).toHaveText('99%');
  await expect(page.getByTestId('moment')).toContainText(/RAM.*Averages of that hour/);
  await expectAccessible(page);

  await page.getByTestId('range-1h').click();
  await expect(page.getByTestId('peak').first()).toContainText(/lasted 20 s.*88%/);
  await graph.press('Home');
  const first = await caption.innerText();
  await graph.press('ArrowRight');
  await expect(caption).not.toHaveText(first);
  await expect(page.getByTestId('moment')).toContainText(/^At /);

  // Zoomed in on the oldest minutes, the spike of 20 minutes ago is out of view and single samples show.
  await graph.hover({ position: { x: 20, y: 100 } });
  await page.mouse.wheel(0, -1500);
  await expect(page.getByTestId('stat-max')).not.toHaveText('88%');
  await expect(caption).toHaveText(/^\d+:\d\d:\d\d\s[AP]M$|^\w+ \d+, [\d:]+\s[AP]M$/);
  const shown = await page.getByTestId('recorded').innerText();
  const { x, y } = (await graph.boundingBox())!;
  await page.mouse.move(x + 200, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 100, { steps: 6 });
  await page.mouse.up();
  await expect(page.getByTestId('recorded')).not.toHaveText(shown);

  await page.getByRole('button', { name: 'Reset zoom' }).click();
  await expect(page.getByTestId('stat-max')).toHaveText('88%');
});

test('two minutes a day draw as dots, with what happened between them', async ({ page }) => {
  await presetPro(page);
  await presetHistory(page, { shape: 'sparse' });
  await page.goto('/metric/processor?range=7d');
  await expect(page.getByTestId('recorded')).toHaveText(/^1\d min of 7 d recorded$/);
  expect((await page.getByTestId('graph-dots').getAttribute('d'))!.match(/M/g)!.length).toBeGreaterThan(5);
  await expect(page.getByTestId('away')).toHaveText(/^Away 24 h: CPU averaged \d+%, [\d.]+ GB moved$/);
});

test('a locked link shows a free range, and the one asked for once Pro is bought', async ({ page }) => {
  await page.goto('/metric/memory?range=30d&tab=pressure');
  await expect(page.getByTestId('range-live')).toBeChecked();
  await expect(page.getByTestId('memory-overview')).toBeChecked();
  await page.getByRole('button', { name: /30d comes with Pro/ }).click();
  await page.getByTestId('offer-yearly').click();
  await page.getByTestId('purchase').click();
  await expect(page.getByTestId('range-30d')).toBeChecked();
  await expect(page.getByTestId('memory-pressure')).toBeChecked();
});

test.describe('by touch', () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 844 } });

  test('two fingers zoom, then one pans, and one held first scrubs', async ({ page }) => {
    await presetHistory(page);
    await page.goto('/metric/processor?range=1h');
    await expect(page.getByTestId('stat-max')).toHaveText('88%');
    const { x, y } = (await page.getByTestId('graph').boundingBox())!;
    const session = await page.context().newCDPSession(page);
    const touch = (type, ...places: number[]) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: places.map((place, id) => ({ id, x: x + place, y: y + 100 })),
      });
    async function slide(fingers: number[], steps: number[], holdMs = 0) {
      await touch('touchStart', ...fingers);
      await page.waitForTimeout(holdMs);
      for (let step = 1; step <= 8; step++) {
        await touch('touchMove', ...fingers.map((place, finger) => place + step * steps[finger]));
      }
      await touch('touchEnd');
    }
    const period = async () => (await page.getByTestId('recorded').innerText()).split(' · ')[0];

    await slide([110, 160], [-10, 10]);
    await expect(page.getByRole('button', { name: 'Reset zoom' })).toBeVisible();
    await expect.poll(period).toContain('–');
    const zoomed = await period();
    await slide([220], [-15]);
    await expect.poll(period).not.toBe(zoomed);
    await expect(page.getByTestId('graph-cursor')).toHaveCount(0);

    await slide([60], [15], 600);
    await expect(page.getByTestId('graph-cursor')).toBeVisible();
    await expect(page.getByTestId('moment')).toContainText(/^At /);
  });
});
