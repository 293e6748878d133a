import { Directory, File, Paths } from 'expo-file-system';

import { createPhotos } from './photoPicker';

const EXTENSION = '.jpg';
const WORKING_FOLDERS = ['ImagePicker', 'ImageManipulator'];

// Among the documents, because the system empties the cache while a post waits for a signal.
const folder = () => new Directory(Paths.document, 'photos');
const fileOf = (id: string) => new File(folder(), id + EXTENSION);

function removeIfThere(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const devicePhotos = createPhotos({
  async write(id, base64) {
    folder().create({ idempotent: true });
    fileOf(id).write(base64, { encoding: 'base64' });
  },
  async read(id) {
    const file = fileOf(id);
    return file.exists ? file.base64() : null;
  },
  async list() {
    const files = folder().exists ? folder().list() : [];
    return files.map(({ name }) => name.replace(EXTENSION, ''));
  },
  remove: async (id) => removeIfThere(fileOf(id)),
  removeWorkingCopies: () => WORKING_FOLDERS.forEach((name) => removeIfThere(new Directory(Paths.cache, name))),
});
