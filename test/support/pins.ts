export const KOCHI = { lat: 9.9312, lon: 76.2673 };

export function aPin(overrides = {}) {
  const savedAt = overrides.lastResetAt ?? new Date().toISOString();
  return {
    id: 'pin-1',
    mode: 'mosquito',
    kind: 'container',
    ...KOCHI,
    notes: '',
    createdAt: savedAt,
    lastResetAt: savedAt,
    status: 'active',
    larvaDays: 7,
    ...overrides,
  };
}
