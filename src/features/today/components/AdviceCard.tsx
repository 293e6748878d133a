import { useTranslation } from 'react-i18next';

import type { RiskResult } from '@/shared/domain/risk/result';
import { BulletList } from '@/shared/ui/BulletList';
import { Card } from '@/shared/ui/Card';

import { ADVICE } from '../advice';

type Props = { result: RiskResult };

export function AdviceCard({ result: { mode, level } }: Props) {
  const { t } = useTranslation();
  return (
    <Card title={t('today.advice.title')}>
      <BulletList items={ADVICE[mode][level].map((step) => t(`today.advice.${step}`))} />
    </Card>
  );
}
