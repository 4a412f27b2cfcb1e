import { getLocales } from 'expo-localization';
import { regionOf, type Region } from '@/lib/cards/region';

const [{ languageTag, languageCode, regionCode, decimalSeparator }] = getLocales();

// The language can be American English on a phone whose region, and so whose keypad, is German.
export const region: Region = {
  ...regionOf(languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag),
  decimalMark: decimalSeparator === ',' ? ',' : '.',
};
