import { folded } from '../words';

// Letters whose accent Unicode does not take apart.
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Equal for two writings of one name. Keyboards differ in the apostrophe that they type, and people leave it out. */
export function plainName(text: string): string {
  return folded(text).replace(/[ßæœøłđı'’‘`´]/g, (mark) => PLAIN_LETTERS[mark] ?? '');
}
