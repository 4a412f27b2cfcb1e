import { runInThisContext } from 'node:vm';

// Jest gives each test a copy of `process.env`, and Node changes its zone only for the original.
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
const usualZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Puts the device in this zone until the end of the test. */
export function setTimeZone(zone: string): void {
  environment.TZ = zone;
}

afterEach(() => setTimeZone(usualZone));
