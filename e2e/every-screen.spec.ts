import { expect, expectAccessible, test } from './support/fixtures';
import { presetPro } from './support/pro';
import { ROUTES } from './support/routes';

// One walk as a free owner on a small phone, and one with Pro on a desktop.
for (const [colorScheme, width] of [
  ['light', 320],
  ['dark', 1280],
] as const) {
  test.describe(`${colorScheme}, ${width} wide`, () => {
    test.use({ colorScheme, viewport: { width, height: 800 } });

    test('every screen opens, passes axe and asks nothing of another host', async ({
      page,
      machine,
      helper,
    }) => {
      test.slow();
      machine.runCpu(30);
      machine.setTemperature(55);
      machine.setBattery({});
      machine.setFans([1200, 0]);
      machine.setGpu(10);
      if (colorScheme === 'dark') await presetPro(page);
      const hosts = new Set();
      const errors = [];
      page.context().on('request', (request) => hosts.add(new URL(request.url().replace(/^blob:/, '')).host));
      page.on('websocket', (socket) => hosts.add(new URL(socket.url()).host));
      page.on('pageerror', (error) => errors.push(error.message));
      page.on(
        'console',
        (message) => /Content Security Policy/.test(message.text()) && errors.push(message.text()),
      );

      for (const route of ROUTES) {
        await test.step(route, async () => {
          await page.goto(route);
          await expect(page.getByRole('main').getByRole('heading').first()).toBeVisible();
          await page.waitForTimeout(1200);
          await expectAccessible(page);
        });
      }
      expect([...hosts]).toEqual([new URL(helper.url).host]);
      expect(errors).toEqual([]);
    });
  });
}

test("the page's policy forbids a request to any other origin", async ({ page, helper }) => {
  await page.goto('/');
  const violation = await page.evaluate(
    (url) =>
      new Promise((resolve) => {
        document.addEventListener('securitypolicyviolation', (event) => resolve(event.violatedDirective));
        fetch(url).catch(() => {});
      }),
    `http://localhost:${helper.port}/`,
  );
  expect(violation).toBe('connect-src');
});
