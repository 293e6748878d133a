import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';
import { radius, space } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { useOpenLink } from '@/shared/ui/page/useOpenLink';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

const LICENCE_URL = 'https://www.openstreetmap.org/copyright';

export function MapCredit() {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const openLink = useOpenLink();

  return (
    <Touchable
      role="link"
      onPress={() => openLink(LICENCE_URL)}
      style={{ alignSelf: 'flex-start', justifyContent: 'flex-end', maxWidth: '100%', padding: space.sm }}
    >
      <Text variant="caption" muted style={{ paddingHorizontal: space.sm, borderRadius: radius.sm, backgroundColor: colors.card }}>
        {format.isolate(t('picker.credit'))}
      </Text>
    </Touchable>
  );
}
