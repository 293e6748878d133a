export const MODES = ['mosquito', 'tick'] as const;

export type Mode = (typeof MODES)[number];
