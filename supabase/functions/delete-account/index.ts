import type { SupabaseClient } from 'npm:@supabase/supabase-js@2.109.0';
import { clientWith, reply, serveToUsers } from '../_shared/endpoint.ts';

async function removePhotos(service: SupabaseClient, userId: string): Promise<void> {
  const bucket = service.storage.from('photos');
  for (;;) {
    const listed = await bucket.list(userId, { limit: 100 });
    if (listed.error) throw listed.error;
    if (listed.data.length === 0) return;
    // Storage servers differ on whether a listed name includes its folder.
    const removed = await bucket.remove(listed.data.map(({ name }) => `${userId}/${name.split('/').at(-1)}`));
    if (!removed.data?.length) throw removed.error ?? new Error('Photos remain.');
  }
}

// The user goes last: until then the caller can still be identified, and so can repeat a deletion that failed.
serveToUsers(async (_, { userId }) => {
  const service = clientWith('SUPABASE_SERVICE_ROLE_KEY');
  await removePhotos(service, userId);
  // Takes the records with it, and ends other phones' right to upload.
  await service.from('profiles').delete().eq('id', userId).throwOnError();
  await removePhotos(service, userId);
  const { error } = await service.auth.admin.deleteUser(userId);
  if (error) throw error;
  return reply(200, { deleted: true });
});
