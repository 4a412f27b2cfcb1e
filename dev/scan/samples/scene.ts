// Turns a layout into a page that looks like a photo of it, or like a screenshot.
import type { Dice } from './dice';
import { block, row, text, type Layout, type SampleSet } from './parts';
import type { SampleCard } from './sampleCard';

export type Scene = { html: string; width: number; height: number };

function printStyles(dice: Dice, set: SampleSet, { material, size }: Layout): string {
  const hue = dice.between(0, 360);
  const isDark = material !== 'paper' && dice.chance(0.4);
  const tint = (turn: number): string =>
    `hsl(${hue + turn} 55% ${isDark ? dice.between(12, 32) : dice.between(72, 92)}%)`;
  const pattern = dice.pick([
    'repeating-linear-gradient(115deg, #fff2 0 40px, #0000 40px 110px)',
    'radial-gradient(circle at 70% 40%, #8884 0 150px, #0000 151px)',
    'none',
  ]);
  const grounds = {
    plastic: `${pattern}, linear-gradient(130deg, ${tint(0)}, ${tint(50)})`,
    paper: `hsl(${hue} 30% 92%)`,
    screen: isDark ? '#17181c' : '#fff',
  };
  return `
    * { box-sizing: border-box }
    .piece { flex: none; width: ${size[0]}px; min-width: min-content; min-height: ${size[1]}px; padding: 30px; background: ${grounds[material]};
      color: ${isDark ? '#f2f2f2' : '#222'}; font: ${dice.between(19, 23)}px '${dice.pick(set.textFonts)}';
      border-radius: ${material === 'plastic' ? 32 : 0}px; justify-content: ${material === 'screen' ? 'start' : 'space-between'} }
    .column { display: flex; flex-direction: column; gap: ${material === 'screen' ? 26 : 16}px }
    .row { display: flex; justify-content: space-between; align-items: center; gap: 36px }
    .centred { align-items: center; text-align: center }
    .brand { font: ${dice.pick([400, 700, 700])} ${dice.between(34, 52)}px '${dice.pick(set.brandFonts)}'; text-transform: ${dice.pick(['none', 'none', 'uppercase'])} }
    .narrow { max-width: 330px }
    .code, .till { font-family: '${dice.pick(set.codeFonts)}' }
    .code { font-size: ${dice.between(24, 31)}px; font-weight: ${dice.pick([400, 400, 700])}; letter-spacing: ${dice.pick([0, 0, 1])}px; white-space: nowrap }
    .wide { font-size: 40px; letter-spacing: 4px }
    .label { font-size: ${dice.between(15, 19)}px; opacity: 0.8 }
    .small { font-size: ${dice.between(13, 16)}px; opacity: 0.8 }
    .bold, .large, .huge { font-weight: 700 } .large { font-size: 36px } .huge { font-size: ${dice.between(54, 84)}px }
    .panel { display: inline-block; padding: 6px 12px; border-radius: 6px; background: #d6d4d0; color: #222; border: 1px solid #777 }
    .band { padding: 20px; border-radius: 14px; background: hsl(${hue} 60% 30%); color: #fff }
    .framed { padding: 20px; border: 2px dashed #888 }
    .ruled { padding-bottom: 8px; border-bottom: 1px solid #8888 }
    .stripe { height: 70px; margin: 0 -30px; background: #15120f }
    .barcode { flex: none; width: 460px; height: 110px; padding: 10px 24px; background: #fff }
    .barcode.QR { width: 170px; height: 170px; padding: 16px } .barcode.EAN13 { width: 330px }
    .barcode svg { width: 100%; height: 100% }`;
}

function cameraStyles(dice: Dice, quarterTurns: number): string {
  const tilt = (most: number): string => `${dice.between(-most, most)}deg`;
  const grain = `<svg xmlns='http://www.w3.org/2000/svg' width='200' height='200'><filter id='n'><feTurbulence type='fractalNoise' baseFrequency='0.7'/></filter><rect width='200' height='200' filter='url(%23n)'/></svg>`;
  const table = dice.pick([
    'repeating-linear-gradient(8deg, #8a5a2e, #6f4420 14px, #96673a 31px)',
    '#2d2f35',
    'linear-gradient(#d8d6d0, #a9a7a2)',
    'repeating-conic-gradient(#5d7383 0 25%, #4a5d6b 0 50%) 0 0 / 14px 14px',
  ]);
  return `
    body { background: ${table}; perspective: 1800px; filter: blur(${dice.pick([0.4, 0.6, 0.8, 1.1])}px) }
    .piece { box-shadow: 4px 8px 18px #0007; transform: rotateX(${tilt(16)}) rotateY(${tilt(16)}) rotate(${tilt(11)}) rotate(${90 * quarterTurns}deg) }
    body::before, body::after { content: ''; position: fixed; inset: 0; z-index: 1 }
    body::before { background: url("data:image/svg+xml,${grain}"); opacity: 0.18 }
    body::after { background: radial-gradient(circle at ${dice.between(10, 90)}% ${dice.between(10, 90)}%, rgb(255 255 255 / ${dice.between(0, 0.5)}), #fff0 30%),
      linear-gradient(${tilt(180)}, rgb(0 0 0 / ${dice.between(0, 0.4)}) 30%, #0000 55%) }`;
}

export function sceneOf(dice: Dice, set: SampleSet, layout: Layout, card: SampleCard): Scene {
  const isScreen = layout.material === 'screen';
  const quarterTurns = isScreen ? 0 : dice.pick([0, 0, 0, 0, 0, 1, 2, 3]);
  const long = dice.pick([1280, 1600]);
  const short = Math.round(long * (isScreen ? layout.size[0] / layout.size[1] : 0.75));
  const [width, height] =
    layout.size[0] > layout.size[1] === (quarterTurns % 2 === 0) ? [long, short] : [short, long];
  const statusBar = isScreen ? [row(block('bold', '9:41'), block('label', '5G 87%')), text('‹ Back')] : [];
  const html = `<!doctype html><meta charset="utf-8">
    <style>
      body { margin: 0; height: 100vh; display: flex; align-items: center; justify-content: center; overflow: hidden }
      ${printStyles(dice, set, layout)} ${isScreen ? '' : cameraStyles(dice, quarterTurns)}
    </style>
    ${block('piece column', ...statusBar, ...layout.draw(card))}
    <script>{
      const piece = document.querySelector('.piece');
      const { width, height } = piece.getBoundingClientRect();
      piece.style.zoom = ${isScreen ? 1 : dice.between(0.76, 0.93)} * Math.min(${width} / width, ${height} / height);
    }</script>`;
  return { html, width, height };
}
