import { expect, expectAccessible, test } from './support/fixtures';
import { presetPro } from './support/pro';
import { ROUTES } from './support/routes';
import { presetStatusBar } from './support/status-bar';

/** Words that are split over two lines or run off the page. */
function brokenWords() {
  const broken = [];
  const texts = document.createTreeWalker(document.querySelector('[role=main]'), NodeFilter.SHOW_TEXT);
  for (let text; (text = texts.nextNode());) {
    if (text.parentElement.closest('[data-testid^=strip-]')) continue;
    for (const { 0: word, index } of text.data.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const boxes = [...range.getClientRects()];
      if (boxes.some(({ top, right }) => top !== boxes[0].top || right > innerWidth)) broken.push(word);
    }
  }
  return broken;
}

/** Controls that run off the page. The strip scrolls sideways. */
function clippedControls() {
  return [...document.querySelectorAll('[role=main] [tabindex="0"]:not([data-testid^=strip-])')]
    .filter((control) => control.getBoundingClientRect().right > innerWidth)
    .map((control) => control.ariaLabel ?? control.textContent);
}

// One walk as a free owner on a small phone with text at twice its size, and one with Pro on a desktop.
for (const [colorScheme, width, fontSize] of [
  ['light', 320, 32],
  ['dark', 1280, 16],
] as const) {
  test.describe(`${colorScheme}, ${width} wide`, () => {
    test.use({ colorScheme, viewport: { width, height: 800 } });

    test('every screen opens, fits, passes axe and asks nothing of another host', async ({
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
      await presetStatusBar(page, ['cpuAverage', 'ramCompressed', 'netDown']);
      const session = await page.context().newCDPSession(page);
      await session.send('Page.enable');
      await session.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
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
          expect.soft(await page.evaluate(brokenWords)).toEqual([]);
          expect.soft(await page.evaluate(clippedControls)).toEqual([]);
          await expectAccessible(page);
        });
      }
      await expect(page.getByRole('button').last().locator('[dir]')).toHaveCSS(
        'font-size',
        `${(17 * fontSize) / 16}px`,
      );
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
