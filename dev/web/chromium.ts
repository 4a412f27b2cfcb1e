import { cpSync, existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type BrowserContextOptions, type LaunchOptions } from '@playwright/test';
import { findOnPath, ROOT, run } from '../shell';

export const CARD_PHOTO = path.join(ROOT, 'test/fixtures/scan/card.jpg');
// A single JPEG is a valid Motion JPEG, but Chromium goes by the file's name.
const CARD_FILM = path.join(ROOT, '.cache/card.mjpeg');

function findChromium(): string | undefined {
  const candidates = [
    process.env.CHROMIUM_PATH,
    findOnPath('chromium', 'chromium-browser', 'google-chrome'),
    chromium.executablePath(),
  ];
  return candidates.find((file) => file && existsSync(file));
}

export async function prepareChromium(): Promise<void> {
  cpSync(CARD_PHOTO, CARD_FILM);
  if (findChromium()) return;
  if (process.getuid?.() === 0 && existsSync('/etc/debian_version')) {
    await run('apt-get', ['update', '-qq']);
    await run('apt-get', ['install', '-y', '-qq', '--no-install-recommends', 'chromium', 'fonts-roboto'], {
      DEBIAN_FRONTEND: 'noninteractive',
    });
  } else {
    await run('npx', ['playwright', 'install', 'chromium']);
  }
}

/** A browser that can reach nothing but this computer, and whose camera films a gift card. */
export function launchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${CARD_FILM}`,
    ],
  };
}

export const PHONE_WINDOW: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  reducedMotion: 'reduce',
};
