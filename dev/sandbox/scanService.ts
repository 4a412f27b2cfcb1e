import type { Page, Request } from '@playwright/test';
import type { ScanRefusal, ScanResult } from '@/lib/scan/contract';

export const BLANK_SCAN: ScanResult = {
  retailer: null,
  cardNumber: null,
  pin: null,
  barcodeValue: null,
  barcodeFormat: null,
  balanceMinor: null,
  currency: null,
  expiresOn: null,
  confidences: {},
};

export const EXAMPLE_SCAN: ScanResult = {
  ...BLANK_SCAN,
  retailer: 'Bookshop',
  cardNumber: '6035718800421937',
  pin: '4B21',
  balanceMinor: 5000,
  currency: 'USD',
  confidences: { retailer: 0.9, cardNumber: 0.9, pin: 0.4, balanceMinor: 0.9, currency: 0.9 },
};

export type ScanService = {
  /** How the next scan is answered. */
  answer: { status: number; json: ScanResult | ScanRefusal } | 'never' | 'unreachable';
  requests: Request[];
};

/** Answers a page's scans in place of the scan-card function, at first with the example record. */
export async function standInScanService(page: Page): Promise<ScanService> {
  const service: ScanService = { answer: { status: 200, json: EXAMPLE_SCAN }, requests: [] };
  await page.route('**/functions/v1/scan-card*', async (route, request) => {
    service.requests.push(request);
    if (service.answer === 'unreachable') await route.abort();
    else if (service.answer !== 'never') await route.fulfill(service.answer);
  });
  return service;
}
