import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button, openTab, pickFile } from '../web/drive';

export async function openImport(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await button(page, /^Import/).click();
}

export async function chooseFile(page: Page, name: string, content: string | Buffer): Promise<void> {
  await pickFile(page, 'Choose a file', {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export async function openExport(page: Page, kind: 'Encrypted backup' | 'CSV file'): Promise<void> {
  await openTab(page, 'Settings');
  await button(page, /^Export/).click();
  await button(page, new RegExp(`^${kind}`)).click();
}

/** The file that pressing this button downloads. */
export async function downloadWith(page: Page, label: string): Promise<{ name: string; text: string }> {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}
