import { useTranslation } from 'react-i18next';

import type { ScoredSpan } from '@/shared/domain/risk/curve';
import { levelOf, type Moment, type RiskResult } from '@/shared/domain/risk/result';

import { useFormat } from './useFormat';

/** The phrases about an estimate that several screens share. */
export function useRiskWords() {
  const { t } = useTranslation();
  const format = useFormat();

  return {
    score: ({ mode, score, level }: RiskResult, moment: Moment) =>
      t(`risk.sentence.${mode}.${moment}`, { score, level: t(`risk.level.${level}`) }),
    peak: ({ from, score }: ScoredSpan, timeZone: string) =>
      t('risk.peak', { time: format.time(from, timeZone), level: t(`risk.level.${levelOf(score)}`) }),
    span: ({ from, to }: ScoredSpan, timeZone: string) =>
      t('risk.span', { from: format.time(from, timeZone), to: format.time(to, timeZone) }),
  };
}
