import { centreOf, heightOf, middleOf, widthOf } from '../box.ts';
import { ranked, ratio, sum } from '../numbers.ts';
import type { Mark } from './marks.ts';

const MIN_SIZE = 8;
/** Steps this close to a direction count for it. Letters of unequal height make the steps of one line wobble. */
const SPREAD = Math.PI / 8;
const TRIED = Array.from({ length: 18 }, (_, i) => (i * Math.PI) / 18);

type Step = { angle: number; weight: number };

/** From each mark to the nearest one like it, which for a character is the next in its word. */
function stepsBetween(marks: Mark[]): Step[] {
  const spots = marks
    .map((mark) => ({
      mark,
      x: centreOf(mark),
      y: middleOf(mark),
      size: Math.max(widthOf(mark), heightOf(mark)),
    }))
    .filter(({ size }) => size >= MIN_SIZE);
  return spots.flatMap((from) => {
    let nearest;
    let distance = 1.5 * from.size;
    for (const to of spots) {
      if (Math.abs(to.x - from.x) > distance || Math.abs(to.y - from.y) > distance) continue;
      if (to === from || to.mark.polarity !== from.mark.polarity || ratio(to.size, from.size) > 1.5) continue;
      const apart = Math.hypot(to.x - from.x, to.y - from.y);
      if (apart < distance) [nearest, distance] = [to, apart];
    }
    // The bars of a barcode stand much closer than they are long.
    if (!nearest || distance < 0.3 * from.size) return [];
    return { angle: Math.atan2(nearest.y - from.y, nearest.x - from.x), weight: from.mark.contrast ** 2 };
  });
}

/** The rough angle at which the photo's text runs, give or take half a turn. */
export function textDirection(marks: Mark[]): number {
  const steps = stepsBetween(marks);
  const near = (direction: number): Step[] =>
    steps.filter(({ angle }) => Math.abs(Math.sin(angle - direction)) < Math.sin(SPREAD));
  // Angles are doubled, so that opposite steps add up.
  const meanOf = (some: Step[]): number =>
    Math.atan2(
      sum(some.map(({ angle, weight }) => weight * Math.sin(2 * angle))),
      sum(some.map(({ angle, weight }) => weight * Math.cos(2 * angle))),
    ) / 2;
  const [most = []] = ranked(TRIED.map(near), (some) => sum(some.map(({ weight }) => weight)));
  return meanOf(near(meanOf(most)));
}
