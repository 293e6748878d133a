import type { Tone } from '@/shared/theme/tokens';

import type { MarkerStyle } from './messages';

export const MARKER_TONES: Record<MarkerStyle, Tone> = {
  waiting: 'info',
  due: 'high',
  overdue: 'very_high',
  terrain: 'low',
  sighting: 'neutral',
  landmark: 'low',
};
