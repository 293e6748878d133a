import { useTranslation } from 'react-i18next';

import type { RiskInput } from '@/shared/domain/risk/estimate';
import type { Outlook } from '@/shared/domain/risk/outlook';
import type { Factor, FactorKey } from '@/shared/domain/risk/result';
import { useFormat } from '@/shared/i18n/useFormat';
import { radius } from '@/shared/theme/tokens';
import { useLargeText, useTheme } from '@/shared/theme/useTheme';
import { Card } from '@/shared/ui/Card';
import type { IconName } from '@/shared/ui/Icon';
import { RowText } from '@/shared/ui/rows/RowText';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { outlook: Outlook; input: RiskInput };

const ICONS: Record<FactorKey, IconName> = {
  cold: 'snow-outline',
  cool: 'thermometer-outline',
  warm: 'thermometer-outline',
  hot: 'flame-outline',
  humid: 'water-outline',
  dry: 'water-outline',
  wind: 'flag-outline',
  raining: 'umbrella-outline',
  recentRain: 'rainy-outline',
  coolSeason: 'calendar-outline',
  twilight: 'partly-sunny-outline',
  midday: 'sunny-outline',
  habitat: 'leaf-outline',
  waterPins: 'location-outline',
  terrainPins: 'location-outline',
  sightings: 'people-outline',
  capped: 'speedometer-outline',
};

const BAR = { longest: 72, thickness: 6 };

/** The reading or the count behind a factor. */
function useDetail(labelKey: FactorKey, { outlook: { hour }, input }: Props): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  switch (labelKey) {
    case 'cold':
    case 'cool':
    case 'warm':
    case 'hot':
      return format.temperature(hour.tempC);
    case 'humid':
    case 'dry':
      return format.percent(hour.rhPct);
    case 'wind':
      return format.wind(hour.windKmh);
    case 'recentRain':
      return t('today.factors.recentRain', { amount: format.rain(hour.recentRainMm) });
    case 'habitat':
      return t(`common.habitat.${input.habitat}.name`);
    case 'waterPins':
    case 'terrainPins':
      return t(`today.factors.${labelKey}`, { count: input.nearbyPins });
    case 'sightings':
      return t('today.factors.sightings', { count: input.districtPosts });
    default:
      return undefined;
  }
}

function FactorRow({ factor: { labelKey, delta }, largest, ...rest }: Props & { factor: Factor; largest: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { tone } = useTheme().colors;
  const largeText = useLargeText();
  const detail = useDetail(labelKey, rest);
  const bar = {
    width: Math.max(BAR.thickness, (BAR.longest * Math.abs(delta)) / largest),
    height: BAR.thickness,
    borderRadius: radius.round,
    backgroundColor: delta > 0 ? tone.high.fill : tone.info.fill,
  };

  return (
    <Row accessible role="listitem" gap="md">
      <RowText icon={ICONS[labelKey]} label={t(`today.factors.label.${labelKey}`, { delta: format.signed(delta) })} help={detail} />
      {delta !== 0 && !largeText && <Stack style={bar} />}
    </Row>
  );
}

export function FactorsCard(props: Props) {
  const { t } = useTranslation();
  const { score, factors } = props.outlook;
  const largest = Math.max(1, ...factors.map(({ delta }) => Math.abs(delta)));
  const title = t('today.factors.title', { score });

  return (
    <Card title={title} aside={t('common.estimated')}>
      <Stack role="list" aria-label={title} gap="sm">
        {factors.map((factor) => (
          <FactorRow key={factor.labelKey} factor={factor} largest={largest} {...props} />
        ))}
      </Stack>
      <Text variant="caption" muted>
        {t('today.disclaimer')}
      </Text>
    </Card>
  );
}
