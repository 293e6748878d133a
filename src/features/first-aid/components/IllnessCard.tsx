import { useTranslation } from 'react-i18next';

import { BulletList } from '@/shared/ui/BulletList';
import { Card } from '@/shared/ui/Card';
import { Notice } from '@/shared/ui/Notice';
import { Text } from '@/shared/ui/Text';

type Props = { illness: 'dengue' | 'malaria' };

export function IllnessCard({ illness }: Props) {
  const { t } = useTranslation();

  return (
    <Card title={t(`firstAid.mosquito.${illness}.title`)} aside={t(`firstAid.mosquito.${illness}.onset`)}>
      <Text>{t(`firstAid.mosquito.${illness}.signs`)}</Text>
      <Notice tone="high" icon="medkit" text={t(`firstAid.mosquito.${illness}.care`)} />
      <BulletList items={[t(`firstAid.mosquito.${illness}.caution`), t(`firstAid.mosquito.${illness}.danger`)]} />
    </Card>
  );
}
