import type { Generated, Kysely } from 'kysely';

import type { Mode } from '@stillgrass/contract/mode';

export type Tables = {
  weather_cells: {
    upstream: string;
    cell: string;
    /** The reply as it is sent: JSON, gzipped. */
    snapshot: Buffer | null;
    /** When the upstream may be asked again: an hour after a success, sooner after a failure. */
    refresh_at: Date;
    failures: Generated<number>;
    /** Set while an instance calls the upstream. It lapses by itself if that instance dies. */
    claimed_until: Date | null;
  };
  posts: {
    id: string;
    author_id: string;
    mode: Mode;
    caption: string;
    photo_id: string;
    district_key: string;
    cell_row: number;
    cell_column: number;
    lat: number | null;
    lon: number | null;
    created_at: Date;
    report_count: Generated<number>;
    hidden: Generated<boolean>;
    /** An operator has looked at the post and kept it, so reports no longer hide it. */
    restored: Generated<boolean>;
  };
  reports: { post_id: string; reporter_id: string };
  quotas: { author_id: string; action: 'post' | 'report'; used: number; resets_at: Date };
  /** An author's recent deletes: of one post, or with no `post_id` of all. */
  retractions: { author_id: string; number: Generated<string>; post_id: string | null; made_at: Date };
  bans: { author_id: string; banned_at: Date };
};

export type Database = Kysely<Tables>;
