import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place } from '@/shared/domain/place';
import { estimateRisk } from '@/shared/domain/risk/estimate';
import { useRiskInput } from '@/shared/queries/risk';
import { radius, space } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { HABITAT_ICONS } from '@/shared/ui/choices/HabitatChoice';
import { Icon } from '@/shared/ui/Icon';
import { Deferred } from '@/shared/ui/page/Deferred';
import { Score } from '@/shared/ui/score/Score';
import { Row } from '@/shared/ui/Stack';
import { Strip } from '@/shared/ui/Strip';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import type { Mode } from '@stillgrass/contract/mode';

type Props = { places: Place[]; mode: Mode; chosenId: string; onChoose(id: string): void };
type CardProps = Pick<Props, 'mode' | 'onChoose'> & { place: Place; chosen: boolean };

const CARDS_IN_VIEW = 3;

const card = {
  flexGrow: 1,
  justifyContent: 'space-between',
  paddingHorizontal: space.md,
  paddingVertical: space.sm,
  borderWidth: 2,
  borderRadius: radius.md,
} as const;

const PlaceCard = memo(function PlaceCard({ place, mode, chosen, onChoose }: CardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const input = useRiskInput(place, mode);
  const result = input && estimateRisk(input);

  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={() => onChoose(place.id)}
      style={[card, { borderColor: chosen ? colors.accent : colors.border, backgroundColor: colors.card }]}
    >
      <Row gap="xs">
        <Icon name={chosen ? 'location' : HABITAT_ICONS[place.habitat]} size={16} color={chosen ? colors.accent : colors.muted} />
        <Text variant="bodyStrong">{place.name}</Text>
      </Row>
      {result ? <Score shape="line" moment="now" result={result} /> : <Text muted>{t('today.noEstimate')}</Text>}
    </Touchable>
  );
});

export const PlaceStrip = memo(function PlaceStrip({ places, mode, chosenId, onChoose }: Props) {
  const { t } = useTranslation();
  const cards = places.map((place) => (
    <PlaceCard key={place.id} place={place} mode={mode} chosen={place.id === chosenId} onChoose={onChoose} />
  ));

  return (
    <Strip role="radiogroup" aria-label={t('places.title')}>
      {cards.slice(0, CARDS_IN_VIEW)}
      <Deferred>{cards.slice(CARDS_IN_VIEW)}</Deferred>
    </Strip>
  );
});
