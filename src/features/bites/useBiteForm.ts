import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import type { TickBite } from '@/shared/domain/bite';
import { type BiteDraft, draftOf, latestBiteDate, problemsOf, trimDraft } from '@/shared/domain/biteDraft';
import { useReviseBite } from '@/shared/queries/bites';
import { put, useRecordWriter } from '@/shared/queries/records';
import { useServices } from '@/shared/services/services';
import { useToday } from '@/shared/state/clock';
import { requestReminders } from '@/shared/state/reminderPrompt';
import { bitesTable } from '@/shared/storage/bites';
import { useExits } from '@/shared/ui/page/useExits';
import { useAction } from '@/shared/ui/useAction';

export function useBiteForm(bite: TickBite | undefined) {
  const { t } = useTranslation();
  const { goBack, replaceWith } = useExits();
  const { system } = useServices();
  const today = useToday();
  const write = useRecordWriter();
  const revise = useReviseBite();
  const [id] = useState(() => bite?.id ?? system.newId());
  const [initial] = useState(() => draftOf(bite, today));
  const [draft, setDraft] = useState(initial);
  const [stage, setStage] = useState<'typing' | 'refused' | 'saved'>('typing');
  const isNew = !bite;
  const latest = latestBiteDate(bite, today);
  const problems = problemsOf(draft, latest);

  const saving = useAction(
    async (fields: BiteDraft) => {
      if (bite) return revise(id, (saved) => ({ ...saved, ...fields }));
      await write(put(bitesTable, { id, ...fields, symptomLog: [], closed: false }));
      requestReminders();
    },
    { inline: true },
  );

  useEffect(() => {
    if (stage !== 'saved') return;
    if (isNew) replaceWith(`/bites/${id}`);
    else goBack();
  }, [stage, isNew, id, goBack, replaceWith]);

  async function save() {
    if (problems.length > 0) setStage('refused');
    else if (await saving.run(trimDraft(draft))) setStage('saved');
  }

  const shown = stage === 'refused' ? problems : [];
  return {
    draft,
    change: (fields: Partial<BiteDraft>) => setDraft((before) => ({ ...before, ...fields })),
    today,
    latest,
    dirty: stage !== 'saved' && !shallow(draft, initial),
    nameError: shown.includes('missing_name') ? t('bites.problem.missing_name') : null,
    /** Shown by the button, since the field at fault may be scrolled out of view. */
    error: shown[0] ? t(`bites.problem.${shown[0]}`) : saving.error,
    busy: saving.busy,
    save,
  };
}
