import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Habitat } from '@/shared/domain/place';
import { Card } from '@/shared/ui/Card';
import { HABITAT_ICONS, HabitatChoice } from '@/shared/ui/HabitatChoice';
import { LinkRow } from '@/shared/ui/LinkRow';
import { Sheet } from '@/shared/ui/Sheet';

type Props = { habitat: Habitat; onChangeHabitat(habitat: Habitat): void };

export function PlacesCard({ habitat, onChangeHabitat }: Props) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);

  function choose(chosen: Habitat) {
    setChoosing(false);
    onChangeHabitat(chosen);
  }

  return (
    <Card caption={t('settings.places.title')}>
      <LinkRow
        icon={HABITAT_ICONS[habitat]}
        label={t('common.habitat.label')}
        help={t(`common.habitat.${habitat}.name`)}
        onPress={() => setChoosing(true)}
      />
      <LinkRow icon="location-outline" label={t('settings.places.moveHome')} onPress={() => router.navigate('/settings/home')} />
      <LinkRow icon="trail-sign-outline" label={t('settings.places.saved')} onPress={() => router.navigate('/places')} />
      <Sheet visible={choosing} title={t('welcome.habitat.title')} onClose={() => setChoosing(false)}>
        <HabitatChoice value={habitat} onChange={choose} />
      </Sheet>
    </Card>
  );
}
