import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { districtKeyOf } from '@/shared/domain/district';
import type { Place } from '@/shared/domain/place';
import { usePlaces } from '@/shared/queries/places';
import { useServices } from '@/shared/services/services';
import { useExits } from '@/shared/ui/page/useExits';
import { useAction } from '@/shared/ui/useAction';

import { draftOf, nameProblem, PLACES_MAX, tidyName, type PlaceDraft } from './placeDraft';
import { usePlaceWriter } from './usePlaceWriter';

/** With no id, the form adds a place. */
export function usePlaceForm(id: string | undefined) {
  const { t } = useTranslation();
  const { goBack } = useExits();
  const { system } = useServices();
  const { savePlace, deletePlace } = usePlaceWriter();
  const [home, ...saved] = usePlaces();
  // Both are fixed on opening, so that the form stays as it is while it slides away after a save or a delete.
  const [original] = useState(() => saved.find((place) => place.id === id));
  const [others] = useState(() => saved.filter((place) => place.id !== id));
  const [draft, setDraft] = useState(() => draftOf(original));
  const [stage, setStage] = useState<'editing' | 'tried' | 'done'>('editing');
  const problem = nameProblem(draft.name, [home, ...others]);

  const writing = useAction(
    async (write: (place: Place) => Promise<void>, place: Place) => {
      await write(place);
      setStage('done');
    },
    { inline: true },
  );

  useEffect(() => {
    if (stage === 'done') goBack();
  }, [stage, goBack]);

  function save() {
    const { name, habitat, point } = draft;
    if (problem || !habitat || !point) return setStage('tried');
    const unmoved = original?.lat === point.lat && original.lon === point.lon;
    const districtKey = unmoved ? original.districtKey : districtKeyOf(point, null);
    return writing.run(savePlace, { id: id ?? system.newId(), name: tidyName(name), habitat, districtKey, ...point });
  }

  return {
    home,
    original,
    isAvailable: id === undefined ? others.length < PLACES_MAX : original !== undefined,
    draft,
    change: (patch: Partial<PlaceDraft>) => setDraft((current) => ({ ...current, ...patch })),
    dirty: stage !== 'done' && JSON.stringify(draft) !== JSON.stringify(draftOf(original)),
    // The field itself says by how much a name is too long.
    nameError: stage === 'tried' && problem && problem !== 'nameTooLong' ? t(`places.form.${problem}`) : null,
    habitatError: stage === 'tried' && !draft.habitat ? t('places.form.habitatMissing') : null,
    hasNameProblem: problem !== null,
    save,
    remove: (place: Place) => writing.run(deletePlace, place),
    busy: writing.busy || stage === 'done',
    error: writing.error,
  };
}
