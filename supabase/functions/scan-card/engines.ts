// The three WebAssembly libraries, behind the few calls that a scan makes.
import decodeJpeg, { init as initJpeg } from 'npm:@jsquash/jpeg@2.2.0/decode.js';
import { createOCREngine, type TextItem } from 'npm:tesseract-wasm@0.11.0';
import { prepareZXingModule, readBarcodes } from 'npm:zxing-wasm@3.1.9/reader';

export type VendorFile = 'mozjpeg_dec.wasm' | 'zxing_reader.wasm' | 'tesseract-core.wasm' | 'eng.traineddata';

export type Engines = {
  decodeJpeg(jpeg: ArrayBuffer): Promise<ImageData>;
  readBarcodes: typeof readBarcodes;
  /** The words of one level, black-on-white line. */
  readLine(image: ImageData): TextItem[];
};

const SINGLE_LINE = '7';

export async function loadEngines(
  load: (name: VendorFile) => Promise<Uint8Array<ArrayBuffer>>,
): Promise<Engines> {
  await initJpeg({ module: await WebAssembly.compile(await load('mozjpeg_dec.wasm')) });
  // Without the binary, zxing would fetch it from a CDN.
  prepareZXingModule({ overrides: { wasmBinary: (await load('zxing_reader.wasm')).buffer } });
  const tesseract = await createOCREngine({ wasmBinary: await load('tesseract-core.wasm') });
  tesseract.loadModel(await load('eng.traineddata'));
  tesseract.setVariable('tessedit_do_invert', '0');
  return {
    decodeJpeg: async (jpeg) => (await decodeJpeg(jpeg)) as ImageData,
    readBarcodes,
    readLine(image) {
      tesseract.loadImage(image);
      // Loading an image resets the mode.
      tesseract.setVariable('tessedit_pageseg_mode', SINGLE_LINE);
      const words = tesseract.getTextBoxes('word');
      tesseract.clearImage();
      return words;
    },
  };
}
