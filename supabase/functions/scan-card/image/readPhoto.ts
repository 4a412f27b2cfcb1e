import type { ScanBarcodeFormat } from '../../_shared/scanContract.ts';
import type { Engines } from '../engines.ts';
import type { Reading } from '../reading.ts';

const FORMATS: Record<string, ScanBarcodeFormat> = {
  Code128: 'CODE128',
  QRCode: 'QR',
  PDF417: 'PDF417',
  EAN13: 'EAN13',
  UPCA: 'EAN13',
};

export async function readPhoto(photo: ImageData, engines: Engines): Promise<Reading> {
  const barcodes = await engines.readBarcodes(photo);
  return {
    barcodes: barcodes.map(({ text, format }) => ({ value: text, format: FORMATS[format] ?? 'NONE' })),
    lines: engines.readText(photo).map(({ rect, text, confidence }) => ({
      ...rect,
      // Tesseract is overconfident: its 0.9 is about where doubt begins.
      words: [{ ...rect, text: text.trim(), confidence: confidence ** 5 }],
    })),
  };
}
