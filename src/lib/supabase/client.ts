import {
  createClient,
  type SupabaseClient,
  type SupportedStorage,
  type WebSocketLikeConstructor,
} from '@supabase/supabase-js';

export type ServerSettings = { url: string; anonKey: string };
export type Server = SupabaseClient;
export type SessionStorage = SupportedStorage;

/** Where the Auth session is kept in the storage given to `connect`. */
export const SESSION_KEY = 'spendby.v1.session';

// Spendby uses no Realtime, but the SDK refuses to start where it finds no WebSocket, as in Node 20.
const NoSocket = class {} as unknown as WebSocketLikeConstructor;

/** Without a storage, the session lives in memory and no timer refreshes it. */
export function connect(
  settings: ServerSettings,
  storage?: SessionStorage,
  customFetch?: typeof fetch,
): Server {
  const lasting = storage !== undefined;
  return createClient(settings.url, settings.anonKey, {
    auth: {
      storage,
      storageKey: SESSION_KEY,
      persistSession: lasting,
      autoRefreshToken: lasting,
      detectSessionInUrl: false,
    },
    realtime: { transport: NoSocket },
    global: { fetch: customFetch },
  });
}
