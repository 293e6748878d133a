import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { usePlaces, usePlannedOutings } from '@/shared/queries/places';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Notice } from '@/shared/ui/Notice';
import { OutingsCard } from '@/shared/ui/OutingsCard';
import { Screen } from '@/shared/ui/page/Screen';

import { PlaceRow } from './components/PlaceRow';
import { PLACES_MAX } from './placeDraft';

export function PlacesScreen() {
  const { t } = useTranslation();
  const [, ...saved] = usePlaces();
  const outings = usePlannedOutings();
  const add = { label: t('places.add'), icon: 'add', onPress: () => router.navigate('/places/new') } as const;

  return (
    <Screen title={t('places.title')}>
      {saved.length === 0 ? (
        <EmptyState icon="trail-sign-outline" title={t('places.empty')} body={t('places.intro')} action={add} />
      ) : (
        <Card>
          {saved.map((place) => (
            <PlaceRow key={place.id} place={place} />
          ))}
          {saved.length < PLACES_MAX ? <Button {...add} /> : <Notice text={t('places.full', { limit: PLACES_MAX })} />}
        </Card>
      )}
      {saved.length + outings.length > 0 && <OutingsCard outings={outings} />}
    </Screen>
  );
}
