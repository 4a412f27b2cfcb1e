import { z } from 'zod';
import { ServerError } from '../serverError';
import type { Remote } from '../sync/remote';
import type { VaultKey } from '../vault/keys';
import type { Server } from './client';
import { dataOf, inTime, sendAuthenticatedRequest } from './request';

export const PAGE_SIZE = 500;
// A full page is about half a megabyte, which a poor connection needs this long for.
const TRANSFER_DEADLINE_MS = 60_000;

// A garbled column becomes a row that fails to decrypt, so that it cannot stop the rows around it.
const rowShape = z.object({
  id: z.string(),
  format: z.int().catch(0),
  version: z.int().catch(0),
  deleted: z.boolean().catch(false),
  nonce: z.string().catch(''),
  ciphertext: z.string().catch(''),
});
const pageShape = z.array(rowShape.extend({ seq: z.int() }));
const outcomesShape = z.array(
  z.union([
    z.object({ id: z.string(), outcome: z.enum(['stored', 'refused']) }),
    z.object({ id: z.string(), outcome: z.literal('conflict'), current: rowShape }),
  ]),
);

export function remoteRecords(server: Server, { userId, keyId }: Omit<VaultKey, 'secret'>): Remote {
  return {
    async pull(fromSeq) {
      const reply = await sendAuthenticatedRequest(server, userId, () => {
        const query = server
          .from('vault_records')
          .select('id:record_id,format,version,deleted,nonce,ciphertext,seq', { count: 'exact' })
          .eq('user_id', userId)
          .gte('seq', fromSeq)
          .order('seq')
          .limit(PAGE_SIZE)
          .retry(false);
        return inTime(query, TRANSFER_DEADLINE_MS);
      });
      const rows = dataOf(reply, pageShape);
      if (reply.count === null) throw new ServerError('failed');
      return { rows, total: reply.count };
    },
    async push(writes) {
      const reply = await sendAuthenticatedRequest(server, userId, () =>
        inTime(server.rpc('push_records', { vault_key_id: keyId, writes }), TRANSFER_DEADLINE_MS),
      );
      return dataOf(reply, outcomesShape);
    },
  };
}
