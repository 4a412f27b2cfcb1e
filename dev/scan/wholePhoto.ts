// The yardstick: Tesseract's English model on the whole photo, as it comes. Barcodes and field rules are the same.
import { loadTesseract, type Engines } from '../../supabase/functions/scan-card/engines';
import { findBarcodes } from '../../supabase/functions/scan-card/image/barcodes';
import { toGrey } from '../../supabase/functions/scan-card/image/grey';
import type { Reading } from '../../supabase/functions/scan-card/reading';
import { vendorFile } from './vendor';

export async function readWholePhoto(photo: ImageData, engines: Engines): Promise<Reading> {
  const tesseract = await loadTesseract(async (name) => vendorFile(name), 'eng');
  tesseract.loadImage(photo);
  const words = tesseract.getTextBoxes('word').filter(({ text }) => text.trim() !== '');
  tesseract.destroy();
  return {
    // The field rules join neighbouring words into rows.
    lines: words.map(({ rect, text, confidence }) => ({ ...rect, words: [{ ...rect, text, confidence }] })),
    barcodes: await findBarcodes(toGrey(photo), 0, engines),
  };
}
