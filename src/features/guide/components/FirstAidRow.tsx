import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/shared/ui/rows/LinkRow';
import type { Mode } from '@stillgrass/contract/mode';

type Props = { mode: Mode };

export function FirstAidRow({ mode }: Props) {
  const { t } = useTranslation();
  return <LinkRow icon="medkit-outline" label={t(`firstAid.${mode}.title`)} onPress={() => router.navigate(`/first-aid/${mode}`)} />;
}
