import { expect, expectAccessible, test } from './support/fixtures';
import { startHelper } from './support/helper';

const UNAVAILABLE = 'Not available on this device';

test('acceptance 1: First sample', async ({ page, machine }) => {
  machine.runCpu(25);
  machine.setBattery({ level: 81 });
  await page.goto('/');
  await expect(page.getByTestId('card-processor')).toBeVisible();
  // Twice the default refresh interval.
  const soon = { timeout: 2000 };
  await Promise.all([
    expect(page.getByTestId('value-processor')).toHaveText('25%', soon),
    expect(page.getByTestId('value-battery')).toHaveText('81%', soon),
    ...['disk', 'memory', 'network'].map((group) =>
      expect(page.getByTestId(`value-${group}`)).toHaveText(/^\d/, soon),
    ),
    ...['graphics', 'fans', 'bluetooth'].map((group) =>
      expect(page.getByTestId(`card-${group}`)).toContainText(UNAVAILABLE, soon),
    ),
  ]);
});

test('acceptance 7: Helper unreachable', async ({ page, machine, helper }) => {
  machine.setFans([1820]);
  await page.goto('/');
  await expect(page.getByTestId('value-fans')).toHaveText('1820 rpm');
  await helper.stop();
  await page.getByTestId('card-fans').click();
  await expect(page.getByRole('main', { name: 'Fans' }).getByText('Helper required').first()).toBeVisible({
    timeout: 2000,
  });
  await page.getByRole('button', { name: 'Install' }).click();
  await expect(page.getByText('npm start')).toBeVisible();
});

test('shows no stale value while the helper is hung or dead, and resumes by itself', async ({
  page,
  machine,
  helper,
}) => {
  await page.goto('/');
  const card = page.getByTestId('card-memory');
  await expect(card).toContainText('%');
  process.kill(helper.pid, 'SIGSTOP');
  await expect(card).toHaveText('MemoryHelper required');
  await expect(page.getByTestId('strip-ram')).not.toContainText(/\d/);
  process.kill(helper.pid, 'SIGCONT');
  await expect(card).toContainText('%');

  await helper.stop();
  await expect(card).toContainText('Helper required');
  await expectAccessible(page);
  const restarted = await startHelper({ root: machine.root, port: helper.port });
  await expect(card).toContainText('%').finally(restarted.stop);
});

test('asks for an update when the helper is too old', async ({ page }) => {
  await page.route('**/helper', (route) => route.fulfill({ json: { v: '1.4.9', samples: [] } }));
  await page.goto('/');
  await expect(page.getByTestId('card-fans')).toContainText('Update helper');
  await page.getByRole('button', { name: 'Update', exact: true }).first().click();
  await expect(page.getByText('Version 1.4.9 is too old')).toBeVisible();
});

test('notices a fan that appears, stops and goes', async ({ page, machine }) => {
  await page.goto('/');
  const card = page.getByTestId('card-fans');
  await expect(card).toContainText(UNAVAILABLE);
  machine.setFans([0]);
  await expect(page.getByTestId('value-fans')).toHaveText('0 rpm', { timeout: 30_000 });
  machine.remove('sys/class/hwmon');
  await expect(card).toContainText(UNAVAILABLE, { timeout: 30_000 });
});
