import path from 'node:path';
import type { TestAccount } from './testAccount';

/** The ids of the account's photos in Storage. Servers differ on whether a listed name includes its folder. */
export async function storedPhotos({ server, key }: TestAccount): Promise<string[]> {
  const { data, error } = await server.storage.from('photos').list(key.userId);
  if (error) throw error;
  return data.map(({ name }) => path.posix.basename(name));
}
