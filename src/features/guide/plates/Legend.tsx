import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';

import { useTheme } from '@/shared/theme/useTheme';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { Marker } from './Marker';
import { MARKER_RADIUS, type Callout } from './sheets/sheet';

const CENTRE = MARKER_RADIUS + 0.5;

type Props = { callouts: Callout[] };

export function Legend({ callouts }: Props) {
  const { t } = useTranslation();
  const { lineHeight } = useTheme().textStyle('body');

  return (
    <Stack role="list" gap="sm">
      {callouts.map(({ mark }, index) => (
        <Row key={mark} role="listitem" align="flex-start">
          <Stack aria-hidden>
            <Svg width={lineHeight} height={lineHeight} viewBox={`0 0 ${CENTRE * 2} ${CENTRE * 2}`}>
              <Marker index={index} at={[CENTRE, CENTRE]} />
            </Svg>
          </Stack>
          <Text style={{ flex: 1 }}>{t(`plates.mark.${mark}`)}</Text>
        </Row>
      ))}
    </Stack>
  );
}
