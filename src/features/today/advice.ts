import type { Level } from '@/shared/domain/risk/result';
import type { Mode } from '@stillgrass/contract/mode';

/** After the CDC's and the WHO's guidance on preventing bites. Even a low estimate has something to do. */
export const ADVICE = {
  mosquito: {
    low: ['emptyWater', 'dayBiters', 'net'],
    moderate: ['repellent', 'dayBiters', 'emptyWater'],
    high: ['repellent', 'sleeves', 'net'],
    very_high: ['repellent', 'sleeves', 'screens'],
  },
  tick: {
    low: ['paths', 'bodyCheck'],
    moderate: ['tuckIn', 'paths', 'bodyCheck'],
    high: ['tuckIn', 'repellent', 'bodyCheck'],
    very_high: ['tuckIn', 'repellent', 'shower'],
  },
} as const satisfies Record<Mode, Record<Level, readonly string[]>>;
