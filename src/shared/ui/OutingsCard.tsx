import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';
import type { PlannedOuting } from '@/shared/queries/places';
import { HABITAT_ICONS } from '@/shared/ui/choices/HabitatChoice';
import { LinkRow } from '@/shared/ui/rows/LinkRow';

import { Button } from './Button';
import { Card } from './Card';

/** A new plan starts out at `placeId`. */
type Props = { outings: PlannedOuting[]; placeId?: string };

export function OutingsCard({ outings, placeId }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card title={t('places.outing.list')}>
      {outings.map(({ id, place, date }) => (
        <LinkRow
          key={id}
          icon={HABITAT_ICONS[place.habitat]}
          label={place.name}
          help={format.date(date, 'long')}
          onPress={() => router.navigate(`/outings/${id}`)}
        />
      ))}
      <Button
        variant="secondary"
        icon="trail-sign-outline"
        label={t('places.outing.plan')}
        onPress={() => router.navigate({ pathname: '/outings/new', params: { placeId } })}
      />
    </Card>
  );
}
