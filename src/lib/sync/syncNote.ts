import { z } from 'zod';

const noteShape = z.object({
  /** The number of the last row pulled, and the record that was last pulled or pushed. */
  cursor: z.object({ seq: z.number(), id: z.string() }).nullable(),
  /** When every row was last compared with the server's. Null until the first download is complete. */
  comparedAt: z.number().nullable(),
  unreadableIds: z.array(z.string()),
});

/** What sync remembers between runs. Losing it costs only a full pull. */
export type SyncNote = z.infer<typeof noteShape>;

export function parseSyncNote(stored: string | null): SyncNote {
  try {
    return noteShape.parse(JSON.parse(stored ?? ''));
  } catch {
    return { cursor: null, comparedAt: null, unreadableIds: [] };
  }
}
