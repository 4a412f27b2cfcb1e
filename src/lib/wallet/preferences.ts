import { z } from 'zod';
import type { ReminderOffset } from '../cards/card';
import { currencyRule, offsetsRule } from '../cards/cardRules';
import { valuesOf, type RecordEdit, type VaultRecord } from '../vault/record';

/** What holds for the account on all of its phones. */
export type Preferences = { primaryCurrency: string; defaultOffsets: ReminderOffset[] };

/** The same on every phone, so that their changes meet in one record. */
export const PREFERENCES_ID = '00000000-0000-4000-8000-000000000001';

export const preferencesRules = z.object({ primaryCurrency: currencyRule, defaultOffsets: offsetsRule });

export function preferencesEdit(set: Partial<Preferences>): RecordEdit {
  return { id: PREFERENCES_ID, kind: 'preferences', set };
}

export function readPreferences(record: VaultRecord | undefined, regionCurrency: string): Preferences {
  return { primaryCurrency: regionCurrency, defaultOffsets: [30, 7, 1], ...(record && valuesOf(record)) };
}
