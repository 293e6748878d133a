import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { TickBite } from '@/shared/domain/bite';
import { mostPressingFirst } from '@/shared/domain/biteStatus';
import { useToday } from '@/shared/state/clock';
import { bitesTable } from '@/shared/storage/bites';

import { put, useRecordReader, useRecords, useRecordWriter } from './records';

export function useBiteLog(): { open: TickBite[]; closed: TickBite[] } {
  const bites = useRecords(bitesTable);
  const today = useToday();

  return useMemo(() => {
    const sorted = mostPressingFirst(bites, today);
    return { open: sorted.filter((bite) => !bite.closed), closed: sorted.filter((bite) => bite.closed) };
  }, [bites, today]);
}

type Revision = (saved: TickBite) => TickBite;

/** Revisions take turns and each starts from the saved bite, so two quick taps both count. */
export function useReviseBite(): (id: string, revise: Revision) => Promise<void> {
  const read = useRecordReader();
  const write = useRecordWriter();
  const { mutateAsync } = useMutation({
    scope: { id: bitesTable.name },
    async mutationFn({ id, revise }: { id: string; revise: Revision }) {
      const saved = (await read(bitesTable)).filter((bite) => bite.id === id);
      await write(put(bitesTable, ...saved.map(revise)));
    },
  });

  return (id, revise) => mutateAsync({ id, revise });
}
