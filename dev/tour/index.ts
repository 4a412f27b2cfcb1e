import * as accountJourneys from './accountJourneys';
import * as cardJourneys from './cardJourneys';
import type { Journey } from './journey';

export { LOOKS, travel, type Look } from './journey';

/** Between them they pass every screen and sheet. The layout test and the screenshots both follow them. */
export const JOURNEYS: Record<string, Journey> = { ...accountJourneys, ...cardJourneys };
