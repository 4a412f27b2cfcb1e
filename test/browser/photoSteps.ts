import { button } from './fixtures';

export const CARD_PHOTO = 'test/fixtures/scan/card.jpg';

/** Presses a button that opens the library, and picks this file there. */
export async function pickFile(page, buttonName, file = CARD_PHOTO) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles(file);
}

/** A blank PNG of this size, to pick. */
export async function pictureOf(page, width, height) {
  const url = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL(),
    { width, height },
  );
  return { name: 'screenshot.png', mimeType: 'image/png', buffer: Buffer.from(url.split(',')[1], 'base64') };
}
