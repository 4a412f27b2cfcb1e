// The pieces that sample layouts are built from, as HTML. scene.ts styles their classes.
import type { Printed, SampleCard } from './sampleCard';

export type Layout = {
  material: 'plastic' | 'paper' | 'screen';
  /** In CSS pixels. The piece grows downwards if its content needs more. */
  size: [width: number, height: number];
  draw(card: SampleCard): string[];
};

/** Layouts and the font families that they are set in. */
export type SampleSet = {
  firstSeed: number;
  layouts: Layout[];
  textFonts: string[];
  codeFonts: string[];
  brandFonts: string[];
};

export const block = (classes: string, ...content: string[]): string =>
  content.some(Boolean) ? `<div class="${classes}">${content.join('')}</div>` : '';

export const text = (content: string): string => block('', content);
export const row = (...content: string[]): string => block('row', ...content);
export const column = (...content: string[]): string => block('column', ...content);
export const centred = (...content: string[]): string => block('column centred', ...content);

export const labelAbove = (field: Printed, classes = 'code'): string =>
  field.text && block('', block('label', field.label), block(classes, field.text));

export const labelBelow = (field: Printed, classes = 'code'): string =>
  field.text && block('', block(classes, field.text), block('label', field.label));

export const labelBefore = (field: Printed, classes = 'code'): string =>
  field.text && text(`${field.label}: <span class="${classes}">${field.text}</span>`);

export const labelOpposite = (field: Printed, classes = 'bold'): string =>
  field.text && block('row ruled', text(field.label), block(classes, field.text));
