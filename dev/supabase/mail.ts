import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import type { LocalServer } from './localServer';

export type CodeMail = { to: string; code: string };

type Inbox = { messages: { To: { Address: string }[]; Snippet: string }[] };

/** Every sign-in code that the local server has sent, oldest first. */
export async function sentCodes({ mail }: LocalServer): Promise<CodeMail[]> {
  if ('logFile' in mail) {
    const log = await readFile(mail.logFile, 'utf8');
    return [...log.matchAll(/To: (\S+)\n[\s\S]*?code(?: is)?: (\d+)/g)].map(([, to = '', code = '']) => ({
      to,
      code,
    }));
  }
  const { messages } = (await (await fetch(`${mail.inboxUrl}/api/v1/messages?limit=1000`)).json()) as Inbox;
  return messages
    .reverse()
    .map(({ To, Snippet }) => ({ to: To[0]?.Address ?? '', code: /\d{6,10}/.exec(Snippet)?.[0] ?? '' }));
}

/** Runs `ask` and returns the code that it caused to be sent to this address. */
export async function codeSentBy(
  server: LocalServer,
  email: string,
  ask: () => Promise<unknown>,
): Promise<string> {
  const received = async (): Promise<CodeMail[]> =>
    (await sentCodes(server)).filter(({ to }) => to === email);
  const before = (await received()).length;
  await ask();
  for (let attempt = 0; attempt < 200; attempt++) {
    const mail = (await received())[before];
    if (mail) return mail.code;
    await sleep(100);
  }
  throw new Error(`No code arrived for ${email}.`);
}
