import { startTransition, useCallback, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';

import { checklistItems, doneItems, type ChecklistItemId, type ChecklistMark } from '@/shared/domain/checklist';
import { put, remove, useRecords, useRecordWriter } from '@/shared/queries/records';
import { useNow } from '@/shared/state/clock';
import { useMode } from '@/shared/state/settings';
import { showToast } from '@/shared/state/toast';
import { checklistTable } from '@/shared/storage/checklist';

type Edit = { ticked?: ChecklistMark[]; cleared?: string[] };

function withEdit(marks: ChecklistMark[], { ticked = [], cleared = [] }: Edit): ChecklistMark[] {
  const replaced = [...cleared, ...ticked.map(({ id }) => id)];
  return [...marks.filter(({ id }) => !replaced.includes(id)), ...ticked];
}

export function useChecklist() {
  const { t } = useTranslation();
  const mode = useMode();
  const write = useRecordWriter();
  // An edit shows before it is saved, and goes back by itself if the save fails.
  const [marks, showEdit] = useOptimistic(useRecords(checklistTable), withEdit);
  const done = doneItems(mode, marks, useNow());
  const weeklyMarks = marks.filter((mark) => done.some(({ id, recurring }) => recurring && id === mark.id));

  const save = useCallback(
    ({ ticked = [], cleared = [] }: Edit, onSaved?: () => void) =>
      startTransition(async () => {
        showEdit({ ticked, cleared });
        await write(put(checklistTable, ...ticked), remove(checklistTable, ...cleared)).then(onSaved, () =>
          showToast({ message: t('common.error.save') }),
        );
      }),
    [showEdit, write, t],
  );

  const toggle = useCallback(
    (id: ChecklistItemId, isDone: boolean) => save(isDone ? { ticked: [{ id, doneAt: new Date().toISOString() }] } : { cleared: [id] }),
    [save],
  );

  function resetWeekly() {
    const undo = { label: t('common.action.undo'), onPress: () => save({ ticked: weeklyMarks }) };
    save({ cleared: weeklyMarks.map(({ id }) => id) }, () => showToast({ message: t('checklist.wasReset'), action: undo }));
  }

  return { mode, done, total: checklistItems(mode).length, canReset: weeklyMarks.length > 0, toggle, resetWeekly };
}
