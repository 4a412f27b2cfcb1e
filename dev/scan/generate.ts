// Draws synthetic card photos and their truth.json: generate.ts tuning|held-out FOLDER [COUNT]
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { main } from '../shell';
import { launchOptions } from '../web/chromium';
import { diceFrom } from './samples/dice';
import { HELD_OUT_SET } from './samples/heldOutSet';
import type { SampleSet } from './samples/parts';
import { sampleCard } from './samples/sampleCard';
import { sceneOf } from './samples/scene';
import { TUNING_SET } from './samples/tuningSet';
import type { Truth } from './score';

const SETS: Record<string, SampleSet> = { tuning: TUNING_SET, 'held-out': HELD_OUT_SET };

/** The browser would use another font without a word, and so make the set easier. */
function requireFonts({ textFonts, codeFonts, brandFonts }: SampleSet): void {
  const installed = execFileSync('fc-list', [':', 'family'], { encoding: 'utf8' }).split(/[,\n]/);
  const missing = [...textFonts, ...codeFonts, ...brandFonts].filter((font) => !installed.includes(font));
  if (missing.length > 0)
    throw new Error(`Install these fonts first (see docs/scanning.md): ${[...new Set(missing)].join(', ')}`);
}

main(async () => {
  const [name = '', folder, count = '105'] = process.argv.slice(2);
  const set = SETS[name];
  if (!set || !folder) throw new Error('Usage: generate.ts tuning|held-out FOLDER [COUNT]');
  requireFonts(set);
  mkdirSync(folder, { recursive: true });

  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage();
  const truths: Truth[] = [];
  for (let i = 0; i < Number(count); i++) {
    const dice = diceFrom(set.firstSeed + i);
    const { card, truth } = sampleCard(dice);
    const { html, ...size } = sceneOf(dice, set, set.layouts[i % set.layouts.length]!, card);
    const file = `${String(i).padStart(3, '0')}.jpg`;
    await page.setViewportSize(size);
    await page.setContent(html);
    await page.screenshot({ path: path.join(folder, file), quality: dice.pick([65, 75, 85]) });
    truths.push({ file, ...truth });
  }
  await browser.close();
  writeFileSync(path.join(folder, 'truth.json'), JSON.stringify(truths, null, 1));
});
