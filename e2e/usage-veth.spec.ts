import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { chromium, expect, test } from '@playwright/test';

import { launchOptions } from './support/browser';
import { presetPreferences } from './support/fixtures';
import { HELPER_FILE } from './support/helper';
import { createVethPair, DATAGRAM_BYTES, whyNoNamespaces } from './support/namespaces';

test('real traffic is counted to the byte, also when the page is closed or killed part-way', async () => {
  const reason = whyNoNamespaces();
  test.skip(reason !== undefined, reason);
  // Totals are rounded on screen, but the last few bytes of an allowance are not.
  const plan = { cycleDay: 1, connection: 'all', allowanceBytes: 10_000 * DATAGRAM_BYTES + 7 };
  const pair = await createVethPair();
  const helper = spawn(pair.inside(process.execPath), [HELPER_FILE, '--no-open', '--port', '0']);
  let browser;
  try {
    const [url] = /http:\/\/[\d.:]+/.exec(String(await once(helper.stdout, 'data')));
    const executablePath = pair.inside(launchOptions.executablePath ?? chromium.executablePath());
    browser = await chromium.launch({ ...launchOptions, executablePath });
    const context = await browser.newContext({ locale: 'en-US' });
    const open = async (total: string) => {
      const page = await context.newPage();
      await presetPreferences(page, { plan });
      await page.goto(`${url}/metric/network`);
      await expect(page.getByTestId('usage-month')).toHaveText(total, { timeout: 30_000 });
      return page;
    };

    let page = await open('0 B');
    pair.send('down', 2000);
    await expect(page.getByTestId('usage-month')).toHaveText('2.08 MB');
    await page.close();
    pair.send('up', 3000);

    page = await open('5.21 MB');
    pair.send('down', 1000);
    await expect(page.getByTestId('usage-month')).toHaveText('6.25 MB');
    const crashed = page.waitForEvent('crash');
    (await context.newCDPSession(page)).send('Page.crash').catch(() => {});
    await crashed;
    await page.close();
    pair.send('down', 4000);

    page = await open('10.4 MB');
    await expect(page.getByTestId('plan-left')).toHaveText('7 B');
    await expect(page.getByLabel('Wired: 7.29 MB down, 3.13 MB up').first()).toBeVisible();
  } finally {
    await browser?.close();
    helper.kill();
    pair.dispose();
  }
});
