import { sql, type Migration } from 'kysely';

export const createRetractions: Migration = {
  async up(db) {
    await sql`
      create table retractions (
        author_id uuid not null,
        number bigint generated always as identity,
        post_id uuid,
        made_at timestamptz not null,
        primary key (author_id, number)
      );
    `.execute(db);
  },
};
