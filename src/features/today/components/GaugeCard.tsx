import { useTranslation } from 'react-i18next';

import type { RiskInput } from '@/shared/domain/risk/estimate';
import type { Outlook } from '@/shared/domain/risk/outlook';
import type { Moment } from '@/shared/domain/risk/result';
import { useFormat } from '@/shared/i18n/useFormat';
import { Card } from '@/shared/ui/Card';
import { Score } from '@/shared/ui/score/Score';
import { ScoreNotes } from '@/shared/ui/score/ScoreNotes';

type Props = { outlook: Outlook; moment: Moment; input: RiskInput };

export function GaugeCard({ outlook, moment, input: { weather, at } }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card title={t(`risk.title.${outlook.mode}`)} aside={t('today.updated', { ago: format.ago(new Date(weather.fetchedAt), at) })}>
      <Score shape="gauge" moment={moment} result={outlook} />
      <ScoreNotes outlook={outlook} />
    </Card>
  );
}
