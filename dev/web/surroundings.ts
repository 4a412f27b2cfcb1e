// What happens to the app from outside: the browser's settings, and being left and returned to.
import type { Page } from '@playwright/test';

export async function setForeground(page: Page, foreground: boolean): Promise<void> {
  await page.evaluate(
    (state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    foreground ? 'visible' : 'hidden',
  );
}

/** Leaves the app and returns to it, which makes it sync. */
export async function comeBack(page: Page): Promise<void> {
  await setForeground(page, false);
  await setForeground(page, true);
}

/** The permission for notifications. Playwright itself can only grant it. */
export async function setPermission(page: Page, setting: PermissionState): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const { browserContextId } = (await session.send('Target.getTargetInfo')).targetInfo;
  const browser = await page.context().browser()?.newBrowserCDPSession();
  await browser?.send('Browser.setPermission', {
    browserContextId,
    permission: { name: 'notifications' },
    setting,
  });
}

/** Takes effect when the app next loads. */
export async function setTextScale(page: Page, scale: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}
