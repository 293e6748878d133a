import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BulletList } from '@/shared/ui/BulletList';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { IconButton } from '@/shared/ui/IconButton';
import { Screen } from '@/shared/ui/page/Screen';
import { useExits } from '@/shared/ui/page/useExits';
import { Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { useAction } from '@/shared/ui/useAction';

import { PinSheet } from './components/PinSheet';
import { PositionCard } from './components/PositionCard';
import { StatusCard } from './components/StatusCard';
import { adviceFor } from './pinAdvice';
import { usePinScreen } from './usePinScreen';

export function PinScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const { goBack } = useExits();
  const detail = usePinScreen(id);
  const [isEditing, setEditing] = useState(false);
  const { run } = useAction((change: () => Promise<void>) => change());

  if (!detail) {
    return (
      <Screen title={t('map.pin.title')}>
        <EmptyState icon="map" title={t('map.pin.gone')} action={{ label: t('map.pin.toMap'), onPress: () => router.dismissTo('/map') }} />
      </Screen>
    );
  }

  const { entry, reminderAt, isNearHome, writer } = detail;
  const { pin } = entry;
  const isActive = pin.status === 'active';

  return (
    <Screen
      title={t(`map.kind.${pin.kind}`)}
      headerEnd={<IconButton raised icon="pencil" label={t('common.action.edit')} onPress={() => setEditing(true)} />}
      footer={
        isActive ? (
          <Button label={t(`map.${pin.mode}.check`)} onPress={() => run(() => writer.check(pin))} />
        ) : (
          <Button label={t('map.pin.reopen')} onPress={() => run(() => writer.reopen(pin))} />
        )
      }
    >
      <StatusCard entry={entry} reminderAt={reminderAt} />
      {pin.notes !== '' && (
        <Card title={t('map.sheet.notes')}>
          <Text selectable>{pin.notes}</Text>
        </Card>
      )}
      <Card title={t('map.pin.advice')}>
        <BulletList items={adviceFor(pin).map((step) => t(`map.advice.${step}`))} />
      </Card>
      <PositionCard key={`${pin.lat} ${pin.lon}`} entry={entry} isNearHome={isNearHome} />
      <Stack gap="sm">
        {isActive && (
          <Button
            variant="secondary"
            icon="checkmark-done"
            label={t('map.status.resolved')}
            onPress={() => run(() => writer.resolve(pin))}
          />
        )}
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('common.action.delete')}
          onPress={() => run(() => writer.delete(pin).then(goBack))}
        />
      </Stack>
      {isEditing && (
        <PinSheet
          canMove
          title={t('map.sheet.edit')}
          initial={pin}
          onSave={(draft) => writer.edit(pin, draft)}
          onClose={() => setEditing(false)}
        />
      )}
    </Screen>
  );
}
