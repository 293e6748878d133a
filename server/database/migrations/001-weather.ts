import { sql, type Migration } from 'kysely';

export const createWeather: Migration = {
  async up(db) {
    await sql`
      create table weather_cells (
        upstream text not null,
        cell text not null,
        snapshot bytea,
        refresh_at timestamptz not null,
        failures integer not null default 0,
        claimed_until timestamptz,
        primary key (upstream, cell)
      );
      -- A snapshot fits in its row's page, which saves a second look-up on every read.
      alter table weather_cells alter column snapshot set storage main;
      create index weather_cells_claimed on weather_cells (claimed_until) where claimed_until is not null;
    `.execute(db);
  },
};
