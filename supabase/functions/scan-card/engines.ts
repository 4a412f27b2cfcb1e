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
  /** The words of one level, black-on-white line. A language's model is loaded when it is first needed. */
  readLine(image: ImageData, language: Language): Promise<TextItem[]>;
};

const SINGLE_LINE = '7';

export async function loadTesseract(load: Load, language: Language): Promise<OCREngine> {
  const tesseract = await createOCREngine({ wasmBinary: await load('tesseract-core.wasm') });
  tesseract.loadModel(await load(`${language}.traineddata`));
  return tesseract;
}

export async function loadEngines(load: Load): Promise<Engines> {
  await initJpeg({ module: await WebAssembly.compile(await load('mozjpeg_dec.wasm')) });
  // Without the binary, zxing would fetch it from a CDN.
  prepareZXingModule({ overrides: { wasmBinary: (await load('zxing_reader.wasm')).buffer } });
  const tesseracts: Partial<Record<Language, Promise<OCREngine>>> = {};
  return {
    decodeJpeg,
    readBarcodes,
    async readLine(image, language) {
      const tesseract = await (tesseracts[language] ??= loadTesseract(load, language));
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
