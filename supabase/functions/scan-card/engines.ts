// The three WebAssembly libraries, behind the few calls that a scan makes.
import decodeJpeg, { init as initJpeg } from 'npm:@jsquash/jpeg@2.2.0/decode.js';
import { createOCREngine, type OCREngine, type TextItem } from 'npm:tesseract-wasm@0.11.0';
import { prepareZXingModule, readBarcodes } from 'npm:zxing-wasm@3.1.9/reader';
import type { Language } from './language.ts';

export type VendorFile =
  'mozjpeg_dec.wasm' | 'zxing_reader.wasm' | 'tesseract-core.wasm' | `${Language}.traineddata`;

type Load = (name: VendorFile) => Promise<Uint8Array<ArrayBuffer>>;

export type Engines = {
  decodeJpeg(jpeg: ArrayBuffer): Promise<ImageData>;
  readBarcodes: typeof readBarcodes;
  /** The words of one level, black-on-white line. Calls must not overlap, because a call may replace a model. */
  readLine(image: ImageData, language: Language): Promise<TextItem[]>;
};

const SINGLE_LINE = '7';
/** A scan uses two models. Each further Tesseract instance would add about 20 MB to a warm worker. */
const MAX_TESSERACT_COUNT = 2;

export async function loadTesseract(load: Load, language: Language): Promise<OCREngine> {
  const tesseract = await createOCREngine({ wasmBinary: await load('tesseract-core.wasm') });
  tesseract.loadModel(await load(`${language}.traineddata`));
  return tesseract;
}

/** Returns a getter that loads models on demand. A full pool replaces its least recently used model. */
function createTesseractPool(load: Load): (language: Language) => Promise<OCREngine> {
  // Ordered from least to most recently used.
  const pool = new Map<Language, OCREngine>();
  return async (language) => {
    if (!pool.has(language) && pool.size === MAX_TESSERACT_COUNT) {
      // An instance cannot be reused: a second loadModel() call keeps the first model and reports no error.
      const [evictedLanguage, evictedTesseract] = [...pool][0]!;
      evictedTesseract.destroy();
      pool.delete(evictedLanguage);
    }
    const tesseract = pool.get(language) ?? (await loadTesseract(load, language));
    pool.delete(language);
    pool.set(language, tesseract);
    return tesseract;
  };
}

export async function loadEngines(load: Load): Promise<Engines> {
  await initJpeg({ module: await WebAssembly.compile(await load('mozjpeg_dec.wasm')) });
  // Without the binary, zxing would fetch it from a CDN.
  prepareZXingModule({ overrides: { wasmBinary: (await load('zxing_reader.wasm')).buffer } });
  const getTesseract = createTesseractPool(load);
  return {
    decodeJpeg,
    readBarcodes,
    async readLine(image, language) {
      const tesseract = await getTesseract(language);
      tesseract.loadImage(image);
      // Loading an image resets the page mode.
      tesseract.setVariable('tessedit_pageseg_mode', SINGLE_LINE);
      tesseract.setVariable('tessedit_do_invert', '0');
      const words = tesseract.getTextBoxes('word');
      tesseract.clearImage();
      return words;
    },
  };
}
