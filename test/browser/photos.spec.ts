import { storedPhotos } from '../../dev/accounts/storedPhotos';
import { CARD_PHOTO } from '../../dev/web/chromium';
import { button, expect, sampleCard, setForeground, signIn, stackedCard, test, pickFile } from './fixtures';
import { pictureOf } from './pictures';

const OBJECTS = '**/storage/v1/object/photos/**';
const photoRow = (page) => button(page, /^Photo of the card/);

async function cardAction(page, name) {
  await button(page, 'Edit, archive or delete').click();
  await button(page, name).click();
}

async function changePhoto(page, choose) {
  await cardAction(page, /^Edit(?!,)/);
  await button(page, /^(Add a photo|Replace or remove)/).click();
  await choose();
  await button(page, 'Save card').click();
  await expect(button(page, 'Record spend')).toBeVisible();
}

const setPhoto = (page, file, width = 1280) =>
  changePhoto(page, async () => {
    await pickFile(page, 'Choose a photo', file ?? CARD_PHOTO);
    await expect(page.getByAltText('Photo of the card')).toHaveJSProperty('naturalWidth', width);
  });

/** The first bytes of each photo that the browser holds, as text. */
function cachedPhotos(page) {
  return page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('spendby-photos'));
    const boxes = await done(database.transaction('photos').objectStore('photos').getAll());
    return boxes.map((box) => String.fromCharCode(...box.slice(0, 64)));
  });
}

test('a photo survives a failed upload, opens offline on a second phone with one tap, and goes with its card', async ({
  walletWith,
  phone,
}) => {
  const { page, account } = await walletWith([sampleCard()]);
  await page.route(OBJECTS, (route) => route.fulfill({ status: 503, json: {} }));
  await stackedCard(page, 'Bookshop').click();
  await Promise.all([page.waitForResponse(OBJECTS), setPhoto(page)]);
  await expect(photoRow(page)).toContainText('waiting to upload');

  const second = await phone();
  await signIn(second, account);
  await stackedCard(second, 'Bookshop').click();
  await photoRow(second).click();
  await expect(second.getByText('Open Spendby on the phone that added it.')).toBeVisible();
  await button(second, 'Back').click();
  await button(second, 'Back').click();

  await page.unroute(OBJECTS);
  await expect(photoRow(page)).not.toContainText('waiting to upload', { timeout: 70_000 });
  await expect(async () => {
    await setForeground(second, false);
    await setForeground(second, true);
    expect(await cachedPhotos(second)).toHaveLength(1);
  }).toPass();
  expect((await cachedPhotos(second))[0]).not.toContain('JFIF');
  await second.context().setOffline(true);
  await stackedCard(second, 'Bookshop').click();
  await photoRow(second).click();
  await expect(second.getByAltText('Photo of the card')).toHaveJSProperty('naturalWidth', 1280);
  await button(second, 'Zoom in').click();
  await expect
    .poll(async () => (await second.getByAltText('Photo of the card').boundingBox()).width)
    .toBe(780);

  await cardAction(page, /^Delete/);
  await page
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect.poll(() => storedPhotos(account)).toEqual([]);
  await second.context().setOffline(false);
  for (const each of [page, second]) await expect.poll(() => cachedPhotos(each)).toEqual([]);
});

test('a photo can be replaced and removed', async ({ walletWith }) => {
  const { page, account } = await walletWith([sampleCard()]);
  await stackedCard(page, 'Bookshop').click();
  await setPhoto(page);
  await expect.poll(() => storedPhotos(account)).toHaveLength(1);
  const [first] = await storedPhotos(account);

  await setPhoto(page, await pictureOf(page, 2000, 1500), 1600);
  await expect.poll(() => storedPhotos(account)).not.toContain(first);
  await expect.poll(() => storedPhotos(account)).toHaveLength(1);

  await changePhoto(page, () => button(page, 'Remove the photo').click());
  await expect(photoRow(page)).toHaveCount(0);
  await expect.poll(() => storedPhotos(account)).toEqual([]);
});
