import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { RiskInput } from '@/shared/domain/risk/estimate';
import type { Outlook } from '@/shared/domain/risk/outlook';

import { AdviceCard } from './AdviceCard';
import { CurveCard } from './CurveCard';
import { FactorsCard } from './FactorsCard';
import { WeatherCard } from './WeatherCard';

type Props = { outlook: Outlook; input: RiskInput; credit?: string };

export const CurrentDetails = memo(function CurrentDetails({ outlook, input, credit }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <FactorsCard outlook={outlook} input={input} />
      <CurveCard title={t('today.curve.coming')} outlook={outlook} />
      <AdviceCard result={outlook} />
      <WeatherCard outlook={outlook} moment="now" fetchedAt={input.weather.fetchedAt} credit={credit} />
    </>
  );
});
