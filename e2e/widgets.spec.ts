import { expect, expectAccessible, test } from './support/fixtures';
import { presetPro } from './support/pro';
import { grab, stripKeys } from './support/status-bar';

test.use({ viewport: { width: 390, height: 844 } });

test('acceptance 4: Reordering', async ({ page, machine }) => {
  machine.runCpu(25);
  await presetPro(page);
  await page.goto('/status-bar');
  const { x, y } = await grab(page, 'ram');
  await page.mouse.move(x, y - 70, { steps: 8 });
  await page.mouse.up();
  await expect.poll(() => stripKeys(page)).toEqual(['ram', 'cpu', 'netDown']);

  await page.reload();
  await expect.poll(() => stripKeys(page)).toEqual(['ram', 'cpu', 'netDown']);
  await page.goto('/widgets');
  await expect(page.getByTestId('widget-medium')).toHaveText(/^RAM %\d+%CPU %\d+%/);
  await expect(page.getByTestId('widget-small')).toHaveText(/^RAM %\d+%As of/);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the gallery is accessible in ${colorScheme}, keeps a choice and leads to Pro`, async ({
    page,
    machine,
  }) => {
    machine.runCpu(25);
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.goto('/widgets');
    await expect(page.getByTestId('widget-large')).toHaveText(/^CPU %\d+%/);
    await expectAccessible(page);

    await page.getByTestId('widget-metrics-small').click();
    await expectAccessible(page);
    await page.getByRole('radio', { name: 'RAM used' }).click();
    await page.reload();
    await expect(page.getByTestId('widget-small')).toHaveText(/^RAM used\d/);

    await page.getByRole('button', { name: 'Unlock with Pro: Medium widget' }).click();
    await expect(page).toHaveURL('/pro');
  });
}
