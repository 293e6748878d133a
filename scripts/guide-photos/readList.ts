import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { MOSQUITO_GENERA, TICK_GENERA } from '@/features/guide/genera';

const text = z.string().trim().min(1);
const subject = z.strictObject({ genus: z.enum([...MOSQUITO_GENERA, ...TICK_GENERA]), species: text });
const listedPhoto = z.union(
  [subject.extend({ commonsFile: text }), subject.extend({ localFile: text, author: text, licence: text, pageUrl: z.httpUrl() })],
  'A photo needs a genus of the guide, a species, and either commonsFile or all of localFile, author, licence and pageUrl.',
);

export type ListedPhoto = z.infer<typeof listedPhoto>;

export async function readList(path: string): Promise<ListedPhoto[]> {
  const list = z.array(listedPhoto).safeParse(JSON.parse(await readFile(path, 'utf8')));
  if (!list.success) throw new Error(`${path}:\n${z.prettifyError(list.error)}`);
  return list.data;
}
