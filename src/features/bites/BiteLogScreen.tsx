import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBiteLog } from '@/shared/queries/bites';
import { space } from '@/shared/theme/tokens';
import { BiteRow } from '@/shared/ui/bites/BiteRow';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/page/Screen';
import { Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

const GROUPS = ['open', 'closed'] as const;

export function BiteLogScreen() {
  const { t } = useTranslation();
  const log = useBiteLog();
  const groups = GROUPS.filter((group) => log[group].length > 0);

  return (
    <Screen title={t('bites.title')} footer={<Button icon="add" label={t('bites.log')} onPress={() => router.navigate('/bites/new')} />}>
      {groups.length === 0 && <EmptyState icon="tick" title={t('bites.empty.title')} body={t('bites.empty.body')} />}
      {groups.map((group) => (
        <Stack key={group}>
          <Text role="heading" aria-level={2} variant="subheading">
            {t(`bites.group.${group}`)}
          </Text>
          {log[group].map((bite) => (
            <Card key={bite.id} style={{ paddingVertical: space.sm }}>
              <BiteRow bite={bite} />
            </Card>
          ))}
        </Stack>
      ))}
    </Screen>
  );
}
