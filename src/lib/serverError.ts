import { UserError } from './userError';

const MESSAGES = {
  unreachable: 'Spendby cannot reach the server. Check your connection and try again.',
  slow: 'The server is taking too long to answer. Try again.',
  failed: 'The server had a problem. Try again in a moment.',
  'signed-out': 'Your sign-in has expired. Sign in again to go on.',
  'account-gone': 'This account has been deleted.',
};

export type ServerTrouble = keyof typeof MESSAGES;

export class ServerError extends UserError {
  constructor(readonly trouble: ServerTrouble) {
    super(MESSAGES[trouble]);
  }
}
