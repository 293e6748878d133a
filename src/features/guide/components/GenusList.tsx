import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useLargeText, useTheme } from '@/shared/theme/useTheme';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { rowShape } from '@/shared/ui/rows/RowText';
import { Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { GENUS_NAMES, type Genus } from '../genera';
import { GenusThumbnail } from '../plates/GenusPlate';

type Props = { title: string; genera: Genus[] };

export function GenusList({ title, genera }: Props) {
  return (
    <Card caption={title}>
      {genera.map((genus) => (
        <GenusRow key={genus} genus={genus} />
      ))}
    </Card>
  );
}

function GenusRow({ genus }: { genus: Genus }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stacked = useLargeText();
  const thumbnail = <GenusThumbnail genus={genus} size={72} />;

  return (
    <Touchable style={rowShape} onPress={() => router.navigate(`/guide/${genus}`)}>
      {!stacked && thumbnail}
      <Stack fill gap="none" align="flex-start">
        {stacked && thumbnail}
        <Text variant="heading">{GENUS_NAMES[genus]}</Text>
        <Text variant="caption" muted>
          {t(`guide.${genus}.name`)}
        </Text>
        <Text variant="captionStrong" color={colors.tone.high.ink}>
          {t(`guide.${genus}.spreads`)}
        </Text>
      </Stack>
      {!stacked && <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}
