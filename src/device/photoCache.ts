import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoCache } from '@/lib/photos/places';

// Not under the cache folder, which the system may empty: a photo that waits to be uploaded exists nowhere else.
const folder = (): Directory => new Directory(Paths.document, 'photos');
const fileOf = (id: string): File => new File(folder(), id);

export const photoCache: PhotoCache = {
  ids: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
  read: async (id) => (fileOf(id).exists ? fileOf(id).bytes() : null),
  async write(id, box) {
    folder().create({ idempotent: true, intermediates: true });
    // A file that a crash or a full disk cut short must not pass for the photo.
    const unfinished = fileOf(`${id}.part`);
    unfinished.write(box);
    unfinished.moveSync(fileOf(id), { overwrite: true });
  },
  async remove(id) {
    if (fileOf(id).exists) fileOf(id).delete();
  },
  async clear() {
    if (folder().exists) folder().delete();
  },
};
