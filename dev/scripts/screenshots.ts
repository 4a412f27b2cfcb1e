// Pictures every stop of the tour into .cache/screenshots, in each look or in those named: npm run screenshots -- dark
// The README's pictures are put together from the light and the dark ones.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import { main, ROOT } from '../shell';
import { JOURNEYS, LOOKS, travel, type Look } from '../tour';
import { launchOptions } from '../web/chromium';
import { newPhone } from '../web/drive';

const IN_README: Record<string, string[]> = {
  light: ['wallet', 'reminders', 'card', 'form'],
  dark: ['welcome', 'card-reminders', 'spend', 'import-preview'],
};

const fileOf = (look: string, stop: string): string =>
  path.join(ROOT, '.cache/screenshots', look, `${stop}.png`);

async function pictureTour(browser: Browser, name: string, look: Look): Promise<void> {
  for (const journey of Object.values(JOURNEYS)) {
    await travel(
      journey,
      look,
      (options) => newPhone(browser, { ...options, deviceScaleFactor: 2 }),
      (stop, page) => page.screenshot({ path: fileOf(name, stop) }),
    );
  }
}

async function sideBySide(browser: Browser, files: string[], target: string): Promise<void> {
  const page = await browser.newPage();
  const phones = files.map(
    (file) =>
      `<img width="390" style="border-radius:24px" src="data:image/png;base64,${readFileSync(file, 'base64')}">`,
  );
  await page.setContent(
    `<main style="display:flex;width:max-content;gap:24px;padding:24px;background:#D9DCE4">${phones.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: target });
}

main(async () => {
  const wanted = process.argv.slice(2);
  const browser = await chromium.launch(launchOptions());
  for (const [name, look] of Object.entries(LOOKS)) {
    if (wanted.length > 0 && !wanted.includes(name)) continue;
    await pictureTour(browser, name, look);
    const files = IN_README[name]?.map((stop) => fileOf(name, stop));
    if (files) await sideBySide(browser, files, path.join(ROOT, 'docs/images', `${name}.png`));
  }
  await browser.close();
});
