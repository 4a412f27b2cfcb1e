import { z } from 'zod';
import { BARCODE_FORMATS } from '../cards/barcode';
import { isCalendarDate } from '../cards/calendarDate';
import { amountRule, currencyRule } from '../cards/cardRules';
import type { ScanHints, ScanResult } from '../scan/contract';
import { ServerError } from '../serverError';
import type { Bytes } from '../vault/crypto';
import type { Server } from './client';
import { callFunction } from './functions';

const REFUSALS = {
  413: 'That photo is too large to scan.',
  415: 'The server could not open that photo.',
  429: 'That is a lot of scans. Try again in an hour.',
};

const text = z.string().nullable();

// A value that the form could not hold is left blank, so that it does not cost the user the others.
const resultShape: z.ZodType<ScanResult> = z.object({
  retailer: text,
  cardNumber: text,
  pin: text,
  barcodeValue: text,
  barcodeFormat: z.enum(BARCODE_FORMATS).nullable().catch(null),
  balanceMinor: amountRule.nullable().catch(null),
  currency: currencyRule.nullable().catch(null),
  expiresOn: z.string().refine(isCalendarDate).nullable().catch(null),
  confidences: z.record(z.string(), z.number()),
});

export async function scanOnServer(
  server: Server,
  userId: string,
  jpeg: Bytes,
  hints: ScanHints,
  signal?: AbortSignal,
): Promise<ScanResult> {
  const reply = await callFunction(server, userId, {
    name: `scan-card?${new URLSearchParams(hints)}`,
    // The SDK would send a Uint8Array as JSON.
    body: new Uint8Array(jpeg).buffer,
    deadlineMs: 15_000,
    refusals: REFUSALS,
    signal,
  });
  const { data } = resultShape.safeParse(reply);
  if (!data) throw new ServerError('failed');
  return data;
}
