import { expect, expectAccessible, test } from './support/fixtures';
import { presetPro } from './support/pro';

test('acceptance 8: Network counter reset', async ({ page, machine }) => {
  const setDown = (rxBytes: number) => machine.setInterface('eth0', { rxBytes, txBytes: 1e6 });
  const today = page.getByTestId('usage-today');
  setDown(495e6);
  await page.goto('/metric/network');
  await expect(today).toHaveText('0 B');
  setDown(500e6);
  await expect(today).toHaveText('5 MB');

  setDown(1000);
  // Traffic on another interface shows that the fall has been read.
  machine.setInterface('wlan0', { rxBytes: 1e6, txBytes: 1e6 + 1 });
  await expect(page.getByLabel('Wi-Fi: 0 B down, 1 B up').first()).toBeVisible();
  await expect(today).toHaveText('5 MB');
  await expect(page.getByTestId('usage-month')).toHaveText('5 MB');
  for (const rate of [page.getByTestId('rate-down'), page.getByTestId('stat-min').first()]) {
    await expect(rate).toHaveText(/^0 B\/s/);
  }

  setDown(2e6 + 1000);
  await expect(today).toHaveText('7 MB');
});

test('a plan, its notice and the bars work by pointer and keyboard, and outlast a reload', async ({
  page,
  machine,
}) => {
  await presetPro(page);
  await page.goto('/metric/network');
  await expect(page.getByTestId('usage-today')).toHaveText('0 B');
  await page.getByTestId('plan-open').click();
  await page.getByTestId('plan-allowance').fill('1,500');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('thousands or decimals');
  await expect(page.getByTestId('plan-allowance')).toBeFocused();
  await page.getByTestId('plan-save').click();
  await expect(page.getByTestId('plan-allowance')).toBeFocused();
  await page.getByTestId('plan-allowance').fill('1,5 GB');
  await page.getByTestId('plan-figure').fill('1 000 MB');
  await page.getByTestId('plan-save').click();
  await expect(page.getByTestId('plan-left')).toHaveText('500 MB');

  machine.setInterface('wlan0', { rxBytes: 301e6, txBytes: 1e6 });
  await page.reload();
  await expect(page.getByTestId('plan-notice')).toContainText('86%');

  const days = page.getByRole('slider', { name: 'By day' });
  await days.click({ position: { x: 2, y: 40 } });
  await expect(days).toHaveAttribute('aria-valuenow', '1');
  for (let day = 1; day < new Date().getDate(); day++) await days.press('ArrowRight');
  await expect(days).toHaveAttribute('aria-valuetext', /: 300 MB$/);
  await expectAccessible(page);
});
