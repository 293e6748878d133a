import { z } from 'zod';

import type { Post } from '@stillgrass/contract/posts';

import { createSavedStore } from './savedStore';

/** Authors have no names, so each is known by the caption of the post that got them blocked. */
const blockedAuthorSchema = z.object({ id: z.string(), caption: z.string(), blockedAt: z.iso.datetime() });

export const useModeration = createSavedStore(
  'moderation',
  z.object({
    hiddenPostIds: z.array(z.string()).catch([]),
    blockedAuthors: z.array(blockedAuthorSchema).catch([]),
    rulesAccepted: z.boolean().catch(false),
  }),
);

export async function hidePost(id: string): Promise<void> {
  await useModeration.setState(({ hiddenPostIds }) => ({ hiddenPostIds: [...hiddenPostIds, id] }));
}

export async function unhidePost(id: string): Promise<void> {
  await useModeration.setState(({ hiddenPostIds }) => ({ hiddenPostIds: hiddenPostIds.filter((hidden) => hidden !== id) }));
}

const blockedExcept = (id: string) => useModeration.getState().blockedAuthors.filter((author) => author.id !== id);

export async function blockAuthorOf({ authorId: id, caption }: Post): Promise<void> {
  await useModeration.setState({ blockedAuthors: [{ id, caption, blockedAt: new Date().toISOString() }, ...blockedExcept(id)] });
}

export async function unblockAuthor(id: string): Promise<void> {
  await useModeration.setState({ blockedAuthors: blockedExcept(id) });
}

export async function acceptRules(): Promise<void> {
  await useModeration.setState({ rulesAccepted: true });
}
