// Renders every PNG in this folder from mark.svg: node assets/render.mjs
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import { ensureChromium } from '../scripts/lib/chromium.mjs';

const PAPER = 'background: #fefae0';
const DARK = '--track: #2b2b2b; --trace: #f2f2f2';
const WHITE = '--track: #ffffff59; --gauge: #fff; --trace: #fff';

/** `share` is the mark's width. An adaptive icon may be cropped to its middle 61 %. */
const IMAGES = {
  icon: { size: 1024, share: 0.68, style: PAPER },
  'icon-dark': { size: 1024, share: 0.68, style: DARK },
  'adaptive-icon': { size: 432, share: 0.46 },
  'adaptive-monochrome': { size: 432, share: 0.46, style: WHITE },
  splash: { size: 512, share: 1 },
  'splash-dark': { size: 512, share: 1, style: DARK },
  'notification-icon': { size: 96, share: 0.92, style: WHITE },
  favicon: { size: 96, share: 0.8, style: `${PAPER}; border-radius: 22%` },
};

const here = (name) => fileURLToPath(new URL(name, import.meta.url));
const mark = readFileSync(here('mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: ensureChromium().CHROMIUM_PATH });
const page = await browser.newPage();
for (const [name, { size, share, style = '' }] of Object.entries(IMAGES)) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>svg { width: ${share * size}px }</style>
    <div style="position: fixed; inset: 0; display: grid; place-items: center; ${style}">${mark}</div>`);
  await page.screenshot({ path: here(`${name}.png`), omitBackground: true });
}
await browser.close();
