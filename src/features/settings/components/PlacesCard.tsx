import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Habitat } from '@/shared/domain/place';
import { Card } from '@/shared/ui/Card';
import { ChoiceRow } from '@/shared/ui/choices/ChoiceRow';
import { HABITAT_ICONS, useHabitatOptions } from '@/shared/ui/choices/HabitatChoice';
import { LinkRow } from '@/shared/ui/rows/LinkRow';

type Props = { habitat: Habitat; onChangeHabitat(habitat: Habitat): void };

export function PlacesCard({ habitat, onChangeHabitat }: Props) {
  const { t } = useTranslation();
  const habitats = useHabitatOptions();

  return (
    <Card caption={t('settings.places.title')}>
      <ChoiceRow
        icon={HABITAT_ICONS[habitat]}
        label={t('common.habitat.label')}
        options={habitats}
        value={habitat}
        onChange={onChangeHabitat}
      />
      <LinkRow icon="location-outline" label={t('settings.places.moveHome')} onPress={() => router.navigate('/settings/home')} />
      <LinkRow icon="trail-sign-outline" label={t('settings.places.saved')} onPress={() => router.navigate('/places')} />
    </Card>
  );
}
