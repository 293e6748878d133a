import { createPhotos } from '@/device/photoPicker';

const openStore = () => caches.open('photos');

/** The real picker and manipulator, with the browser's Cache Storage in place of the phone's documents folder. */
export const previewPhotos = createPhotos({
  async write(id, base64) {
    await (await openStore()).put(`/${id}`, new Response(base64));
  },
  async read(id) {
    const stored = await (await openStore()).match(`/${id}`);
    return stored ? stored.text() : null;
  },
  async list() {
    const keys = await (await openStore()).keys();
    return keys.map(({ url }) => new URL(url).pathname.slice(1));
  },
  async remove(id) {
    await (await openStore()).delete(`/${id}`);
  },
  // In a browser, the picker and the manipulator keep their copies in memory only.
  removeWorkingCopies() {},
});
