import type { ServerParts } from '../parts';

/** Users' text must not steer the operator's terminal, or pass for a line of the list. */
function printable(text: string): string {
  return text.replace(/[\p{Cc}\p{Zl}\p{Zp}\u202a-\u202e\u2066-\u2069]/gu, ' ');
}

export async function listReported({ db, photos }: Pick<ServerParts, 'db' | 'photos'>): Promise<string> {
  const posts = await db
    .selectFrom('posts')
    .selectAll()
    .where('report_count', '>', 0)
    .where('restored', '=', false)
    .orderBy('report_count', 'desc')
    .orderBy('created_at', 'desc')
    .execute();
  const bans = await db.selectFrom('bans').selectAll().orderBy('banned_at').execute();

  const entries = posts.map((post) =>
    [
      `Post ${post.id}`,
      `  Reports  ${post.report_count}, ${post.hidden ? 'hidden' : 'still shown'}`,
      `  Author   ${post.author_id}`,
      `  Posted   ${post.created_at.toISOString()}, ${post.mode}, ${printable(post.district_key)}`,
      `  Caption  ${printable(post.caption)}`,
      `  Photo    ${photos.pathOf(post.photo_id, 'photo')}`,
    ].join('\n'),
  );
  const banLines = bans.map((ban) => `Banned ${ban.author_id} since ${ban.banned_at.toISOString()}`);
  return [...entries, ...banLines, `Reported posts: ${posts.length}.`].join('\n\n');
}
