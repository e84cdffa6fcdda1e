import { expect, expectAccessible, test } from './support/fixtures';

test("a metric's colour, graph type and switch show at once and survive a relaunch", async ({ page }) => {
  await page.goto('/settings');
  await page.getByTestId('settings-ram').click();
  await page.getByRole('radio', { name: 'Bar' }).click();
  await page.getByRole('radio', { name: 'Type a colour' }).click();
  const hex = page.getByLabel('Hex colour');
  await hex.fill('#12g');
  await hex.press('Enter');
  await expect(page.getByRole('alert')).toContainText('0 to 9 and A to F');
  await hex.fill(' C0F ');
  await hex.press('Enter');
  await expect(page.locator('path[fill="#cc00ff"]')).toHaveCount(1);

  await page.goto('/');
  await expect(page.getByTestId('card-memory').locator('path[fill="#cc00ff"]')).toHaveCount(1);
  await page.goto('/metric-settings/ram');
  await page.getByRole('switch', { name: 'Sample this metric' }).press('Space');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('card-memory')).toContainText('Switched off');
});

test('units, scheme and the order of cards reach the dashboard', async ({ page, machine }) => {
  machine.setTemperature(50);
  await page.goto('/settings');
  await page.getByLabel('Temperature', { exact: true }).selectOption({ label: '°F' });
  await page.getByLabel('Network rates').selectOption({ label: 'Bits' });
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('button', { name: 'Dashboard cards' }).click();
  await page.getByRole('switch', { name: 'Disk' }).click();
  await page.getByTestId('grip-memory').press('ArrowUp');

  await page.goto('/');
  await expect(page.getByTestId('card-processor')).toContainText('122 °F');
  await expect(page.getByTestId('value-network')).toHaveText('0 bit/s');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await expect(page.getByRole('main')).toHaveCSS('color-scheme', 'dark');
  await expect(page.getByTestId(/^card-/).first()).toContainText('Memory');
  await expect(page.getByTestId('card-disk')).toHaveCount(0);
});

test('shortening the retention asks first', async ({ page }) => {
  await page.goto('/settings');
  const retention = page.getByLabel('Keep history for').locator('option:checked');
  await page.getByLabel('Keep history for').selectOption({ label: '7 days' });
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(retention).toHaveText('30 days');
  await page.getByLabel('Keep history for').selectOption({ label: '7 days' });
  await page.getByTestId('confirm').click();
  await page.reload();
  await expect(retention).toHaveText('7 days');
});

test("deleting one metric's history leaves the others'", async ({ page, machine }) => {
  machine.setMemory({ total: 10 * 2 ** 30, available: 2 ** 30 });
  await page.goto('/metric/memory');
  await expect(page.getByTestId('stat-max')).toHaveText('90%');
  machine.setMemory({ total: 10 * 2 ** 30, available: 8 * 2 ** 30 });
  await expect(page.getByTestId('stat-min')).toHaveText('20%');
  const erase = async (kind) => {
    await page.getByRole('button', { name: /settings/i }).click();
    await page.getByRole('radio', { name: kind }).click();
    await page.getByRole('button', { name: 'Delete this history' }).click();
    await page.getByTestId('confirm').click();
    await expect(page.getByTestId('confirm')).toHaveCount(0);
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByTestId('range-1h').click();
  };
  await erase('Swap');
  await expect(page.getByTestId('stat-max')).toHaveText('90%');
  await erase('Memory');
  await expect(page.getByTestId('stat-max')).toHaveText('20%');
});
