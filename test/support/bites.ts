import type { TickBite } from '@/shared/domain/bite';

export const aBite = (changes: Partial<TickBite> = {}): TickBite => ({
  id: 'bite-1',
  exposure: 'bite',
  person: null,
  bittenAt: '2027-06-10',
  bodySite: 'Left knee',
  notes: '',
  symptomLog: [],
  closed: false,
  ...changes,
});
