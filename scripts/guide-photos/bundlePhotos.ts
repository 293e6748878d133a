import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import { lookUpOnCommons } from './commons';
import { readList, type ListedPhoto } from './readList';
import { shrink } from './shrink';
import { writeBundle, type ReadyPhoto } from './writeBundle';

type Options = { listPath: string; folder: string; apiUrl: string };

/** A version and a country may follow, as in "CC BY-SA 3.0 de". The NC and ND variants do not match. */
const FREE_LICENCE = /^(public domain|CC0|CC BY|CC BY-SA)( \d\.\d( (?!nc|nd)[a-z]{2,3})?)?$/i;

/** Writes every listed photo or none, so that a failed run never costs the guide a photo that it had. */
export async function bundlePhotos(options: Options): Promise<number> {
  const photos: ReadyPhoto[] = [];
  const problems: string[] = [];
  // One at a time, as Wikimedia asks.
  for (const listed of await readList(options.listPath)) {
    await prepare(listed, options).then(
      (photo) => photos.push(photo),
      (error: Error) => problems.push(`${'commonsFile' in listed ? listed.commonsFile : listed.localFile}: ${error.message}`),
    );
  }
  if (problems.length > 0) throw new Error([...problems, `Nothing was written. Mend or remove these in ${options.listPath}.`].join('\n'));

  await writeBundle(options.folder, photos);
  return photos.length;
}

async function prepare(listed: ListedPhoto, { listPath, apiUrl }: Options): Promise<ReadyPhoto> {
  const { author, licence, pageUrl, read } =
    'commonsFile' in listed
      ? await lookUpOnCommons(apiUrl, listed.commonsFile)
      : { ...listed, read: () => readFile(resolve(dirname(listPath), listed.localFile)) };
  if (!FREE_LICENCE.test(licence)) throw new Error(`Its licence, "${licence}", is not public domain, CC0, CC BY or CC BY-SA.`);
  if (!author) throw new Error('It names no author to credit.');

  return { genus: listed.genus, species: listed.species, author, licence, pageUrl, ...(await shrink(await read())) };
}
