import { createContext, use } from 'react';
import { z } from 'zod';

import { HABITATS } from '@/shared/domain/place';
import { LOCALES } from '@stillgrass/contract/locales';
import { MODES, type Mode } from '@stillgrass/contract/mode';
import { latitudeSchema, longitudeSchema } from '@stillgrass/contract/point';

import { createSavedStore } from './savedStore';

export const UNITS = ['metric', 'imperial'] as const;
export const THEMES = ['system', 'light', 'dark'] as const;
export const TEXT_SIZES = ['normal', 'large', 'larger', 'largest'] as const;

const settingsSchema = z.object({
  /** Empty only until start-up has made one. */
  deviceId: z.guid().catch(''),
  mode: z.enum(MODES).catch('mosquito'),
  locale: z.enum(LOCALES).catch('en'),
  /** Until the user picks a language in the app, it follows the device. */
  localeChosen: z.boolean().catch(false),
  habitat: z.enum(HABITATS).catch('suburban'),
  homeLat: latitudeSchema.nullable().catch(null),
  homeLon: longitudeSchema.nullable().catch(null),
  districtKey: z.string().nullable().catch(null),
  districtName: z.string().nullable().catch(null),
  locationRefused: z.boolean().catch(false),
  units: z.enum(UNITS).catch('metric'),
  theme: z.enum(THEMES).catch('system'),
  textSize: z.enum(TEXT_SIZES).catch('normal'),
  weeklyEnabled: z.boolean().catch(true),
  /** 0 is Sunday. */
  weeklyReminderDay: z.int().min(0).max(6).catch(6),
  weeklyReminderHour: z.int().min(0).max(23).catch(9),
  afterRainEnabled: z.boolean().catch(true),
  larvaEnabled: z.boolean().catch(true),
});

export type Settings = z.infer<typeof settingsSchema>;

export const useSettings = createSavedStore('settings', settingsSchema);

/** Takes effect at once, and resolves when it is saved. */
export async function updateSettings(patch: Partial<Settings>): Promise<void> {
  await useSettings.setState(patch);
}

/** The mode that a tab shows, which lags behind the setting while the tab is out of view. */
export const TabModeContext = createContext<Mode | null>(null);

export function useMode(): Mode {
  const tabMode = use(TabModeContext);
  return useSettings((settings) => tabMode ?? settings.mode);
}
