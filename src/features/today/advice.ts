import type { Level } from '@/shared/domain/risk/result';
import type { Mode } from '@stillgrass/contract/mode';

/** After the CDC's and the WHO's guidance on preventing bites. Even a low estimate has something to do. */
export const ADVICE = {
  mosquito: {
    low: ['emptyWater', 'screens', 'net'],
    moderate: ['repellent', 'emptyWater', 'net'],
    high: ['repellent', 'sleeves', 'net'],
    very_high: ['repellent', 'sleeves', 'screensAndNet'],
  },
  tick: {
    low: ['paths', 'bodyCheck'],
    moderate: ['tuckIn', 'paths', 'bodyCheck'],
    high: ['tuckIn', 'repellent', 'bodyCheck'],
    very_high: ['tuckIn', 'repellent', 'shower'],
  },
} as const satisfies Record<Mode, Record<Level, readonly string[]>>;
