import { create } from 'zustand';

export type Toast = { message: string; action?: { label: string; onPress(): void } };

/** `serial` tells a new toast from the one before it, so that each gets its full time on screen. */
export const useToast = create<{ toast: Toast | null; serial: number }>(() => ({ toast: null, serial: 0 }));

export function showToast(toast: Toast): void {
  useToast.setState(({ serial }) => ({ toast, serial: serial + 1 }));
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
