import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBiteLog } from '@/shared/queries/bites';
import { BiteRow } from '@/shared/ui/BiteRow';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';

const GROUPS = ['open', 'closed'] as const;

export function BiteLogScreen() {
  const { t } = useTranslation();
  const log = useBiteLog();
  const groups = GROUPS.filter((group) => log[group].length > 0);

  return (
    <Screen title={t('bites.title')} footer={<Button icon="add" label={t('bites.log')} onPress={() => router.push('/bites/new')} />}>
      {groups.length === 0 && <EmptyState icon="tick" title={t('bites.empty.title')} body={t('bites.empty.body')} />}
      {groups.map((group) => (
        <Card key={group} caption={t(`bites.group.${group}`)}>
          {log[group].map((bite) => (
            <BiteRow key={bite.id} bite={bite} />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
