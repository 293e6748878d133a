import { create } from 'zustand';

/** While `halted`, the shell unmounts its jobs. They start afresh when work resumes. */
export const useBackground = create(() => ({ halted: false }));

const running = new Set<Promise<unknown>>();
let halt = new AbortController();

/** Runs work that writes outside any screen, so that "Delete all my data" can stop it and wait for it. While halted, nothing runs. */
export async function runInBackground(work: (signal: AbortSignal) => Promise<unknown>): Promise<void> {
  if (halt.signal.aborted) return;
  const task = work(halt.signal);
  running.add(task);
  await task.finally(() => running.delete(task));
}

/** Resolves once nothing is in flight. */
export async function haltBackground(): Promise<void> {
  halt.abort();
  useBackground.setState({ halted: true });
  await Promise.allSettled(running);
}

export function resumeBackground(): void {
  if (halt.signal.aborted) halt = new AbortController();
  useBackground.setState({ halted: false });
}
