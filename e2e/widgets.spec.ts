import { expect, expectAccessible, presetPreferences, test } from './support/fixtures';
import { presetPro } from './support/pro';

test('acceptance 4: Reordering, in the widget', async ({ page }) => {
  await presetPro(page);
  await presetPreferences(page, { statusBar: ['ram', 'cpu'].map((key) => ({ key, display: 'value' })) });
  await page.goto('/widgets');
  await expect(page.getByTestId('widget-medium')).toHaveText(/^RAM %\d+%CPU %\d+%/);
  await expect(page.getByTestId('widget-small')).toHaveText(/^RAM %\d+%As of/);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the gallery is accessible in ${colorScheme}, keeps a choice and leads to Pro`, async ({ page }) => {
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
