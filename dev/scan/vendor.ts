import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { VendorFile } from '../../supabase/functions/scan-card/engines';
import { ROOT } from '../shell';

const SOURCES: Record<VendorFile, string> = {
  'mozjpeg_dec.wasm': '@jsquash/jpeg/codec/dec/mozjpeg_dec.wasm',
  'zxing_reader.wasm': 'zxing-wasm/dist/reader/zxing_reader.wasm',
  'tesseract-core.wasm': 'tesseract-wasm/dist/tesseract-core.wasm',
  'eng.traineddata': '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  'deu.traineddata': '@tesseract.js-data/deu/4.0.0_best_int/deu.traineddata.gz',
  'fra.traineddata': '@tesseract.js-data/fra/4.0.0_best_int/fra.traineddata.gz',
  'spa.traineddata': '@tesseract.js-data/spa/4.0.0_best_int/spa.traineddata.gz',
};

/** Unpacked here, so that no scan spends its CPU time on that. */
export function vendorFile(name: VendorFile): Uint8Array<ArrayBuffer> {
  const bytes = readFileSync(path.join(ROOT, 'node_modules', SOURCES[name]));
  return new Uint8Array(SOURCES[name].endsWith('.gz') ? gunzipSync(bytes) : bytes);
}

/** Copies the WebAssembly and the model that scan-card loads into its folder under `workdir`. */
export function vendorScanFiles(workdir = ROOT): string {
  const folder = path.join(workdir, 'supabase/functions/scan-card/vendor');
  mkdirSync(folder, { recursive: true });
  for (const name of Object.keys(SOURCES) as VendorFile[])
    writeFileSync(path.join(folder, name), vendorFile(name));
  return folder;
}
