import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BODY_CHECK_ITEMS, type ChecklistItemId } from '@/shared/domain/checklist';
import { useFormat } from '@/shared/i18n/useFormat';
import { usePlannedOutings } from '@/shared/queries/places';
import { useSettleReminders } from '@/shared/queries/reminders';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/page/Screen';
import { useExits } from '@/shared/ui/page/useExits';
import { CheckRow } from '@/shared/ui/rows/CheckRow';
import { useAction } from '@/shared/ui/useAction';

type Props = { outingId: string };

/** Every check starts unticked, whatever the week's checklist says: last night's look does not count for this morning. */
export function BodyCheckScreen({ outingId }: Props) {
  const { t } = useTranslation();
  const { goBack } = useExits();
  const format = useFormat();
  const outing = usePlannedOutings().find(({ id }) => id === outingId);
  const [ticked, setTicked] = useState<Partial<Record<ChecklistItemId, boolean>>>({});
  const settle = useSettleReminders();
  const finish = useAction(() => settle('body_check').then(goBack));
  const foundTick = <Button icon="medkit-outline" label={t('firstAid.tick.title')} onPress={() => router.navigate('/first-aid/tick')} />;

  return (
    <Screen title={t('places.bodyCheck.title')} footer={foundTick}>
      <Card title={outing?.place.name} aside={outing && format.date(outing.date)}>
        {BODY_CHECK_ITEMS.map(({ id }) => (
          <CheckRow
            key={id}
            label={t(`checklist.items.${id}.title`)}
            help={t(`checklist.items.${id}.help`)}
            checked={ticked[id] ?? false}
            onChange={(checked) => setTicked((current) => ({ ...current, [id]: checked }))}
          />
        ))}
      </Card>
      {BODY_CHECK_ITEMS.every(({ id }) => ticked[id]) && <Notice announce text={t('places.bodyCheck.complete')} />}
      <Button variant="secondary" label={t('places.bodyCheck.done')} busy={finish.busy} onPress={finish.run} />
    </Screen>
  );
}
