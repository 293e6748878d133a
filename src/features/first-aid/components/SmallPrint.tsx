import { useTranslation } from 'react-i18next';

import { Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import type { Mode } from '@stillgrass/contract/mode';

type Props = { mode: Mode };

export function SmallPrint({ mode }: Props) {
  const { t } = useTranslation();

  return (
    <Stack gap="xs">
      <Text variant="captionStrong" muted>
        {t('firstAid.notDiagnosis')}
      </Text>
      <Text variant="caption" muted>
        {t(`firstAid.${mode}.sources`)}
      </Text>
    </Stack>
  );
}
