import { sql, type Migration } from 'kysely';

export const createPosts: Migration = {
  async up(db) {
    await sql`
      create table posts (
        id uuid primary key,
        author_id uuid not null,
        mode text collate "C" not null check (mode in ('mosquito', 'tick')),
        caption text not null,
        photo_id uuid not null unique,
        district_key text collate "C" not null,
        cell_row integer not null,
        cell_column integer not null,
        lat double precision,
        lon double precision,
        created_at timestamptz(3) not null,
        report_count integer not null default 0,
        hidden boolean not null default false,
        restored boolean not null default false,
        check ((lat is null) = (lon is null))
      );
      create index posts_by_cell on posts (cell_row, cell_column, mode, created_at, id) where not hidden;
      create index posts_by_district on posts (district_key, mode, created_at, id, cell_row, cell_column) where not hidden;
      create index posts_by_author on posts (author_id);
      create index posts_by_age on posts (created_at);
      create index posts_reported on posts (report_count) where report_count > 0;

      create table reports (
        post_id uuid not null references posts on delete cascade,
        reporter_id uuid not null,
        primary key (post_id, reporter_id)
      );

      create table quotas (
        author_id uuid not null,
        action text not null check (action in ('post', 'report')),
        used integer not null,
        resets_at timestamptz not null,
        primary key (author_id, action)
      );

      create table bans (author_id uuid primary key, banned_at timestamptz not null);
    `.execute(db);
  },
};
