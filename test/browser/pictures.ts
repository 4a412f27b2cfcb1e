/** A blank PNG of this size, to pick. */
export async function pictureOf(page, width, height) {
  const url = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL(),
    { width, height },
  );
  return { name: 'screenshot.png', mimeType: 'image/png', buffer: Buffer.from(url.split(',')[1], 'base64') };
}
