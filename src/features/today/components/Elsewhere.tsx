import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { HOME_ID } from '@/shared/domain/place';
import type { PlannedOuting } from '@/shared/queries/places';
import { Button } from '@/shared/ui/Button';
import { OutingsCard } from '@/shared/ui/OutingsCard';

type Props = { hasSavedPlaces: boolean; placeId: string; outings: PlannedOuting[] };

/** The way to places and outings. Someone with only a home sees one quiet button. */
export const Elsewhere = memo(function Elsewhere({ hasSavedPlaces, placeId, outings }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {(hasSavedPlaces || outings.length > 0) && <OutingsCard outings={outings} placeId={placeId === HOME_ID ? undefined : placeId} />}
      {hasSavedPlaces ? (
        <Button variant="text" icon="location-outline" label={t('places.manage')} onPress={() => router.navigate('/places')} />
      ) : (
        <Button variant="text" icon="add" label={t('places.add')} onPress={() => router.navigate('/places/new')} />
      )}
    </>
  );
});
