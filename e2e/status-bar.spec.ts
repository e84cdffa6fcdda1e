import { expect, expectAccessible, test } from './support/fixtures';
import { presetPro } from './support/pro';
import { FORTY_KEYS, grab, presetStatusBar, stripKeys } from './support/status-bar';

test.use({ viewport: { width: 390, height: 844 } });

test('acceptance 3: Status bar limit', async ({ page }) => {
  await page.goto('/status-bar');
  const swap = page.getByTestId('library-swap');
  await swap.click();
  await expect(page).toHaveURL(/\/pro$/);
  await page.goBack();
  await expect(swap.getByTestId('pro-badge')).toBeVisible();
  await expect(swap).toHaveAttribute('aria-checked', 'false');

  await swap.click();
  await page.getByTestId('offer-yearly').click();
  await page.getByTestId('purchase').click();
  await expect.poll(() => stripKeys(page)).toEqual(['cpu', 'ram', 'netDown', 'swap']);
});

test('a row held at the edge scrolls the list', async ({ page }) => {
  await presetPro(page);
  await presetStatusBar(page, FORTY_KEYS.slice(0, 16));
  await page.goto('/status-bar');
  const { x } = await grab(page, 'cpu');
  await page.mouse.move(x, 835, { steps: 8 });
  await expect(page.getByTestId(`grip-${FORTY_KEYS[15]}`)).toBeInViewport();
  await page.mouse.up();
  await expect.poll(async () => (await stripKeys(page)).indexOf('cpu')).toBeGreaterThan(12);
});

test('the keyboard reorders, and digits do not move the strip', async ({ page, machine }) => {
  machine.runCpu(1);
  await page.goto('/status-bar');
  await expect(page.getByTestId('strip-cpu')).toHaveText('1%');
  const before = await page.getByTestId('strip-ram').boundingBox();
  machine.runCpu(100);
  await expect(page.getByTestId('strip-cpu')).toHaveText('100%');
  expect(await page.getByTestId('strip-ram').boundingBox()).toEqual(before);

  await page.getByTestId('grip-cpu').press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await expect.poll(() => stripKeys(page)).toEqual(['ram', 'netDown', 'cpu']);
  await page.getByRole('button', { name: 'Reset to the default three' }).click();
  await expect.poll(() => stripKeys(page)).toEqual(['cpu', 'ram', 'netDown']);
});

test('after a lapse the editor is accessible in both schemes, and searchable', async ({ page }) => {
  await presetStatusBar(page, ['cpu', 'future', 'ram', 'netDown', 'swap'], ['value', 'iconValue', 'graph']);
  await page.goto('/status-bar');
  await expect(page.getByTestId('library-fan')).toContainText('Not available on this device');
  expect(await stripKeys(page)).toEqual(['cpu', 'ram', 'netDown']);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
  await page.getByLabel('Search components').fill('wifi');
  await expect(page.locator('[data-testid^="library-"]')).toHaveCount(2);
});

test('a mini graph of something that the device lacks is a dash', async ({ page }) => {
  await presetStatusBar(page, ['fan', 'ram'], ['graph']);
  await page.goto('/');
  await expect(page.getByTestId('strip-fan')).toHaveText('—');
  await expect(page.getByTestId('strip-ram')).toHaveText('');
});
