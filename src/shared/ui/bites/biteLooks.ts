import type { BiteStatus } from '@/shared/domain/biteStatus';
import type { DayStatus } from '@/shared/domain/biteSymptoms';
import type { Tone } from '@/shared/theme/tokens';
import type { IconName } from '@/shared/ui/Icon';

/** None is green: a quiet log must not read as an all-clear. */
type Look = { icon: IconName; tone: Exclude<Tone, 'low'> };

export const BITE_STATUS_LOOKS: Record<BiteStatus, Look> = {
  emergency: { icon: 'alert-circle', tone: 'very_high' },
  facility: { icon: 'warning', tone: 'high' },
  due: { icon: 'time-outline', tone: 'moderate' },
  recorded: { icon: 'checkmark-circle', tone: 'info' },
  ended: { icon: 'flag-outline', tone: 'neutral' },
  closed: { icon: 'archive-outline', tone: 'neutral' },
};

export const DAY_STATUS_LOOKS: Record<DayStatus, Look> = {
  symptoms: BITE_STATUS_LOOKS.facility,
  none: BITE_STATUS_LOOKS.recorded,
  unrecorded: { icon: 'ellipse-outline', tone: 'neutral' },
};
