import {
  createClient,
  isAuthRetryableFetchError,
  type SupabaseClient,
} from 'npm:@supabase/supabase-js@2.109.0';

/** `client` acts as the caller, under row-level security. */
export type Caller = { userId: string; client: SupabaseClient };

// The browser build calls from its own origin. Callers are known by their token, never by a cookie.
const CORS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'authorization, apikey, content-type, x-client-info',
  'Access-Control-Allow-Methods': 'POST, OPTIONS',
};

export function reply(status: number, body: unknown): Response {
  return Response.json(body, { status, headers: { ...CORS, 'Cache-Control': 'no-store' } });
}

export function clientWith(keyName: string, headers: Record<string, string> = {}): SupabaseClient {
  return createClient(Deno.env.get('SUPABASE_URL') ?? '', Deno.env.get(keyName) ?? '', {
    auth: { persistSession: false, autoRefreshToken: false },
    global: { headers },
  });
}

/** Serves POST requests from signed-in users. A failure is not logged, as it may quote the request. */
export function serveToUsers(handle: (request: Request, caller: Caller) => Promise<Response>): void {
  Deno.serve(async (request: Request) => {
    if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers: CORS });
    if (request.method !== 'POST') return reply(405, { error: 'Use POST.' });
    try {
      const authorization = request.headers.get('Authorization') ?? '';
      const client = clientWith('SUPABASE_ANON_KEY', { Authorization: authorization });
      const { data, error } = await client.auth.getUser(authorization.replace(/^Bearer /i, ''));
      if (error?.code === 'user_not_found') return reply(410, { error: 'This account has been deleted.' });
      if (isAuthRetryableFetchError(error)) return reply(503, { error: 'Try again in a moment.' });
      if (!data.user) return reply(401, { error: 'Sign in first.' });
      return await handle(request, { userId: data.user.id, client });
    } catch {
      return reply(500, { error: 'The request failed. Try again.' });
    }
  });
}
