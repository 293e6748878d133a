import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Place } from '@/shared/domain/place';
import { useFormat } from '@/shared/i18n/useFormat';
import { useWeather } from '@/shared/queries/weather';
import { HABITAT_ICONS } from '@/shared/ui/choices/HabitatChoice';
import { LinkRow } from '@/shared/ui/rows/LinkRow';

type Props = { place: Place };

/** Says how far the saved weather reaches, which a hiker wants to know before the signal goes. */
export function PlaceRow({ place }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: weather, isFetching } = useWeather(place);
  const lastDay = weather?.daily.at(-1)?.date;
  const reach = lastDay ? t('places.savedUntil', { date: format.date(lastDay) }) : t(`risk.missing.${isFetching ? 'loading' : 'none'}`);

  return (
    <LinkRow
      icon={HABITAT_ICONS[place.habitat]}
      label={place.name}
      help={[t(`common.habitat.${place.habitat}.name`), reach].join('\n')}
      onPress={() => router.navigate(`/places/${place.id}`)}
    />
  );
}
