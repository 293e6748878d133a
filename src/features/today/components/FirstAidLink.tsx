import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { space } from '@/shared/theme/tokens';
import { Card } from '@/shared/ui/Card';
import { LinkRow } from '@/shared/ui/rows/LinkRow';
import type { Mode } from '@stillgrass/contract/mode';

type Props = { mode: Mode };

export function FirstAidLink({ mode }: Props) {
  const { t } = useTranslation();
  return (
    <Card style={{ paddingVertical: space.sm }}>
      <LinkRow
        icon="medkit-outline"
        label={t(`firstAid.${mode}.title`)}
        help={t(`today.firstAid.${mode}`)}
        onPress={() => router.navigate(`/first-aid/${mode}`)}
      />
    </Card>
  );
}
