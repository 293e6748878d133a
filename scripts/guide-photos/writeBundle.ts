import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { GENUS_NAMES } from '@/features/guide/genera';
import type { GuidePhoto } from '@/features/guide/photo';

export type ReadyPhoto = Omit<GuidePhoto, 'image'> & { jpeg: Buffer };
type NamedPhoto = ReadyPhoto & { file: string };

const OWN_FILE = new RegExp(`^(${Object.keys(GENUS_NAMES).join('|')})-\\d+\\.jpg$`);

/** Replaces the folder's photos, the module that hands them to the app, and their credits. */
export async function writeBundle(folder: string, photos: ReadyPhoto[]) {
  const named = photos.map((photo) => {
    const position = photos.filter(({ genus }) => genus === photo.genus).indexOf(photo) + 1;
    return { ...photo, file: `${photo.genus}-${position}.jpg` };
  });

  await mkdir(folder, { recursive: true });
  for (const file of await readdir(folder)) if (OWN_FILE.test(file)) await rm(join(folder, file));
  for (const { file, jpeg } of named) await writeFile(join(folder, file), jpeg);
  await writeFile(join(folder, 'photos.generated.ts'), moduleSource(named));
  await writeFile(join(folder, 'CREDITS.md'), credits(named));
}

// Metro bundles only the images that a literal require names.
const moduleRow = ({ file, jpeg, ...photo }: NamedPhoto) => `  { image: require('./${file}'), ...${JSON.stringify(photo)} },\n`;

const moduleSource = (photos: NamedPhoto[]) => `// Written by \`npm run guide:photos\`.
import type { GuidePhoto } from '@/features/guide/photo';

export const GUIDE_PHOTOS: GuidePhoto[] = [
${photos.map(moduleRow).join('')}];
`;

const creditRow = ({ file, species, author, licence, pageUrl }: NamedPhoto) =>
  `\n- ${file}, ${species}: ${author}, ${licence}, <${pageUrl}>\n`;

const credits = (photos: NamedPhoto[]) => `# Guide photo credits

\`npm run guide:photos\` writes this folder and lists each photo here. A photo is only resized, and stays under its own licence.
${photos.map(creditRow).join('')}`;
