// Draws every icon in assets/ from assets/glyph.svg.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { brandGradient, palettes } from '@/constants/theme';
import { main, ROOT } from '../shell';
import { prepareChromium, launchOptions } from '../web/chromium';

type IconPlan = { size: number; glyphShare: number; ground?: 'square' | 'rounded'; oneColour?: boolean };

// Android crops an adaptive icon to its middle 61%.
const ICONS: Record<string, IconPlan> = {
  icon: { size: 1024, glyphShare: 0.66, ground: 'square' },
  'adaptive-foreground': { size: 1024, glyphShare: 0.46 },
  'adaptive-monochrome': { size: 1024, glyphShare: 0.46, oneColour: true },
  notification: { size: 96, glyphShare: 0.92, oneColour: true },
  mark: { size: 384, glyphShare: 0.66, ground: 'rounded' },
  favicon: { size: 96, glyphShare: 0.78, ground: 'rounded' },
};

main(async () => {
  await prepareChromium();
  const browser = await chromium.launch(launchOptions());
  const glyph = readFileSync(path.join(ROOT, 'assets/glyph.svg'), 'utf8');
  for (const [name, { size, glyphShare, ground, oneColour }] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      div { position: fixed; inset: 0; display: grid; place-items: center;
        color: ${oneColour ? palettes.dark.onFill : palettes.dark.warning};
        background: ${ground ? `linear-gradient(135deg, ${brandGradient.join()})` : 'none'};
        border-radius: ${ground === 'rounded' ? 24 : 0}% }
      svg { width: ${glyphShare * 100}% }
    </style><div>${glyph}</div>`);
    await page.screenshot({
      path: path.join(ROOT, `assets/${name}.png`),
      omitBackground: ground !== 'square',
    });
  }
  await browser.close();
});
