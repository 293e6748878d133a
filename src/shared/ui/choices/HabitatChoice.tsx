import { useTranslation } from 'react-i18next';

import { HABITATS, type Habitat } from '@/shared/domain/place';
import type { IconName } from '@/shared/ui/Icon';

import type { Option } from './choice';
import { ChoiceList } from './ChoiceList';

export const HABITAT_ICONS: Record<Habitat, IconName> = {
  urban: 'business-outline',
  suburban: 'home-outline',
  grassland: 'flower-outline',
  forest: 'leaf-outline',
  pasture: 'paw-outline',
};

export function useHabitatOptions(): Option<Habitat>[] {
  const { t } = useTranslation();
  return HABITATS.map((habitat) => ({
    value: habitat,
    label: t(`common.habitat.${habitat}.name`),
    help: t(`common.habitat.${habitat}.help`),
    icon: HABITAT_ICONS[habitat],
  }));
}

type Props = { value: Habitat | null; onChange(habitat: Habitat): void };

export function HabitatChoice(props: Props) {
  const { t } = useTranslation();
  return <ChoiceList label={t('common.habitat.label')} options={useHabitatOptions()} {...props} />;
}
