import AxeBuilder from '@axe-core/playwright';
import { COLUMN_WIDTH, TOUCH_SIZE } from '@/constants/theme';
import { JOURNEYS, LOOKS, travel } from '../../dev/tour';
import { expect, test } from './fixtures';

async function accessFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Text that runs out of its box sideways, and controls too small for a thumb. Runs in the page. */
function layoutFaults(touchSize) {
  const faults = [];
  const seen = (element) => element.checkVisibility({ opacityProperty: true }) && !element.closest('[inert]');
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { parentElement, data } = texts.currentNode;
    if (!data.trim() || !seen(parentElement)) continue;
    const range = document.createRange();
    // A space at the end of a line may hang over the edge.
    for (const word of data.matchAll(/\S+/g)) {
      range.setStart(texts.currentNode, word.index);
      range.setEnd(texts.currentNode, word.index + word[0].length);
      const { left, right } = range.getBoundingClientRect();
      for (let box = parentElement; box; box = box.parentElement) {
        const { overflowX, textOverflow, backgroundColor } = getComputedStyle(box);
        if (textOverflow === 'ellipsis' || overflowX === 'auto') break;
        if (overflowX === 'visible' && backgroundColor === 'rgba(0, 0, 0, 0)') continue;
        const edge = box.getBoundingClientRect();
        if (left < edge.left - 1 || right > edge.right + 1) faults.push(`runs over: ${data}`);
      }
    }
  }
  for (const control of document.querySelectorAll(
    'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (seen(control) && Math.min(width, height) < touchSize - 0.5)
      faults.push(`too small: ${control.ariaLabel ?? control.textContent}`);
  }
  return [...new Set(faults)];
}

for (const look of ['light', 'small-dark-double-text']) {
  for (const [name, journey] of Object.entries(JOURNEYS)) {
    test(`${name}, ${look}: every screen fits and is accessible`, async ({ phone }) => {
      test.slow();
      const faults = [];
      await travel(journey, LOOKS[look], phone, async (stop, page) => {
        const found = [...(await page.evaluate(layoutFaults, TOUCH_SIZE)), ...(await accessFaults(page))];
        faults.push(...found.map((fault) => `${stop}: ${fault}`));
      });
      expect(faults).toEqual([]);
    });
  }
}

test('on a wide window the app is a centred column', async ({ walletWith }) => {
  const { page } = await walletWith([], LOOKS.wide.window);
  expect(await page.getByRole('main').boundingBox()).toMatchObject({
    x: (LOOKS.wide.window.viewport.width - COLUMN_WIDTH) / 2,
    width: COLUMN_WIDTH,
  });
});
