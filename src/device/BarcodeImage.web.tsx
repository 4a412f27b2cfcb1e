import bwip from 'bwip-js/generic';
import { useMemo, type ReactNode } from 'react';
import { palettes } from '@/constants/theme';
import type { DrawableBarcode } from '@/lib/cards/barcodeShape';

const ENCODERS = { CODE128: 'code128', QR: 'qrcode', PDF417: 'pdf417', EAN13: 'ean13' } as const;

type Outline = { width: number; height: number; path: string };

const block = (x: number, y: number, width: number): string => `M${x} ${y}h${width}v1h-${width}z`;

function outlineOf({ value, format }: DrawableBarcode): Outline {
  const [code] = bwip.raw(ENCODERS[format], value, {});
  if (code && 'pixs' in code) {
    const path = code.pixs
      .map((dark, i) => (dark ? block(i % code.pixx, Math.floor(i / code.pixx), 1) : ''))
      .join('');
    return { width: code.pixx, height: code.pixs.length / code.pixx, path };
  }
  // The widths of bars and spaces, in turn.
  const outline = { width: 0, height: 1, path: '' };
  code?.sbs.forEach((width, i) => {
    if (i % 2 === 0) outline.path += block(outline.width, 0, width);
    outline.width += width;
  });
  return outline;
}

export function BarcodeImage({ value, format }: DrawableBarcode): ReactNode {
  const { width, height, path } = useMemo(() => outlineOf({ value, format }), [value, format]);
  return (
    <svg viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none" aria-hidden style={fill}>
      <path d={path} fill={palettes.light.ink} />
    </svg>
  );
}

const fill = { position: 'absolute', width: '100%', height: '100%' } as const;
