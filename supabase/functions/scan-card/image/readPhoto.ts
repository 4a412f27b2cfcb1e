import { SCAN_LONG_SIDE } from '../../_shared/scanContract.ts';
import { centreOf, middleOf } from '../box.ts';
import type { Engines } from '../engines.ts';
import type { Reading } from '../reading.ts';
import { covers, findBarcodes } from './barcodes.ts';
import { rotated, shrunkTo, toGrey } from './grey.ts';
import { findMarks } from './marks.ts';
import { readLines } from './readLines.ts';
import { stripReader } from './stripReader.ts';
import { findStrips, textAngle, type Strip } from './strips.ts';

export async function readPhoto(photo: ImageData, engines: Engines): Promise<Reading> {
  const image = shrunkTo(toGrey(photo), SCAN_LONG_SIDE);
  const marks = findMarks(image);
  const angle = textAngle(marks);
  const barcodes = await findBarcodes(image, angle, engines);
  const isText = (strip: Strip): boolean =>
    !barcodes.some((code) => covers(code, rotated({ x: centreOf(strip), y: middleOf(strip) }, strip.angle)));
  const stripsAfter = (turn: number): Strip[] => findStrips(marks, angle + turn).filter(isText);
  return {
    lines: await readLines(stripsAfter, stripReader(image, engines)),
    barcodes: barcodes.map(({ value, format, isFaint }) => ({ value, format, isFaint })),
  };
}
