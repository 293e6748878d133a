import { useTranslation } from 'react-i18next';

import { space } from '@/shared/theme/tokens';

import { Logo } from './Logo';
import { Stack } from './Stack';
import { Text } from './Text';

export function Masthead() {
  const { t } = useTranslation();

  return (
    <Stack align="center" gap="none" style={{ paddingVertical: space.md }}>
      <Logo size={88} />
      <Text role="heading" variant="figure" style={{ marginTop: space.md }}>
        {t('common.appName')}
      </Text>
      <Text muted center>
        {t('common.tagline')}
      </Text>
    </Stack>
  );
}
