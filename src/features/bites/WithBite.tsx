import { router } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import type { TickBite } from '@/shared/domain/bite';
import { useRecords } from '@/shared/queries/records';
import { bitesTable } from '@/shared/storage/bites';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/page/Screen';

type Props = { id: string; screen: ComponentType<{ bite: TickBite }> };

/** Hands a screen its bite. An old notification can point at one that has been deleted. */
export function WithBite({ id, screen: Found }: Props) {
  const { t } = useTranslation();
  const bite = useRecords(bitesTable).find((each) => each.id === id);
  if (bite) return <Found key={id} bite={bite} />;

  return (
    <Screen title={t('bites.exposure.bite')}>
      <EmptyState icon="tick" title={t('bites.missing')} action={{ label: t('bites.title'), onPress: () => router.dismissTo('/bites') }} />
    </Screen>
  );
}
