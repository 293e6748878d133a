import { z } from 'zod';

import type { LarvaStage } from '@/shared/domain/larva';
import type { Palette } from '@/shared/theme/tokens';
import type { Mode } from '@stillgrass/contract/mode';
import { latitudeSchema, longitudeSchema, type Point } from '@stillgrass/contract/point';

import type { Camera } from './camera';
import type { Glyph } from './glyphs';

export type MarkerStyle = LarvaStage | 'terrain' | 'sighting' | 'landmark';

/** All that the page learns of a record. Notes and captions never reach it. */
export type Marker = Point & { id: string; glyph: Glyph | Mode; style: MarkerStyle };

export type MarkerChanges = { put: Marker[]; remove: string[] };

export type Ring = Point & { metres: number };

export type AppMessage =
  | { type: 'look'; palette: Palette; isDark: boolean; label: string }
  | { type: 'tiles'; url: string }
  | { type: 'camera'; camera: Camera }
  | { type: 'ring'; ring: Ring }
  | ({ type: 'markers' } & MarkerChanges);

const pointSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('move'), camera: pointSchema.extend({ zoom: z.number() }) }),
  z.object({ type: z.literal('tap'), point: pointSchema, markerId: z.string().nullable() }),
  z.object({ type: z.literal('longPress'), point: pointSchema }),
]);

export type PageMessage = z.infer<typeof pageMessageSchema>;

/** Null for anything that the page has no business saying. */
export function readPageMessage(text: string): PageMessage | null {
  try {
    return pageMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
