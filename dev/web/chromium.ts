import { existsSync } from 'node:fs';
import { chromium, type BrowserContextOptions, type LaunchOptions } from '@playwright/test';
import { findOnPath, run } from '../shell';

function findChromium(): string | undefined {
  const candidates = [
    process.env.CHROMIUM_PATH,
    findOnPath('chromium', 'chromium-browser', 'google-chrome'),
    chromium.executablePath(),
  ];
  return candidates.find((file) => file && existsSync(file));
}

export async function installChromium(): Promise<void> {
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

/** A browser that can reach nothing but this computer. */
export function launchOptions(...args: string[]): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--use-fake-device-for-media-stream',
      ...args,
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
