import { expect, expectAccessible, test } from './support/fixtures';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the FAQ is searched and opened offline by keyboard, in ${colorScheme}`, async ({ page, helper }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/faq');
    await page.getByTestId('faq-search').focus();
    await helper.stop();

    await page.keyboard.type('carrier');
    await expect(page.getByTestId('faq-restore')).toBeHidden();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('faq-carrier')).toHaveAttribute('aria-expanded', 'true');
    await expect(page.getByText('Your carrier counts cellular data only')).toBeVisible();
    await expectAccessible(page);
  });
}
